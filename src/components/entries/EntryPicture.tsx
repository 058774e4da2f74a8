import type { Photo } from '@plumlet/core/records/memory';

import { PhotoView } from '../PhotoView';
import { TINTED_ICON_SIZE, TintedIcon } from '../TintedIcon';
import type { EntrySummary } from './EntrySummary';

interface Props extends Pick<EntrySummary, 'icon' | 'tint' | 'photoId'> {
  /** In place of `photoId`, for one that isn't saved yet. */
  photo?: Photo;
  size?: number;
}

/** An entry's photo in a small square, or else its icon. */
export function EntryPicture({ icon, tint, photoId, photo, size = TINTED_ICON_SIZE }: Props) {
  const style = { width: size, height: size, borderRadius: size * 0.3 };
  if (photo) return <PhotoView photo={photo} style={style} />;
  if (!photoId) return <TintedIcon name={icon} tint={tint} size={size} />;
  return <PhotoView id={photoId} style={style} />;
}
