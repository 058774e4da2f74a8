import { PhotoView } from '../PhotoView';
import { TINTED_ICON_SIZE, TintedIcon } from '../TintedIcon';
import type { EntrySummary } from './EntrySummary';

type Props = Pick<EntrySummary, 'icon' | 'tint' | 'photoId'> & { size?: number };

/** An entry's photo in a small square, or else its icon. */
export function EntryPicture({ icon, tint, photoId, size = TINTED_ICON_SIZE }: Props) {
  if (!photoId) return <TintedIcon name={icon} tint={tint} size={size} />;
  return <PhotoView id={photoId} style={{ width: size, height: size, borderRadius: size * 0.3 }} />;
}
