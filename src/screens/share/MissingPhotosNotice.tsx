import { Notice } from '../../components/Notice';
import type { MissingPhotos } from '../../services/share/photoFiles';

interface Props {
  missing: MissingPhotos;
  onRetry: () => unknown;
}

export function MissingPhotosNotice({ missing, onRetry }: Props) {
  if (!missing.explanation) return null;
  return (
    <Notice tint="yellow" icon="images-outline" action={{ label: 'Try again', onPress: onRetry }}>
      {missing.explanation}
    </Notice>
  );
}
