import { StyleSheet } from 'react-native';

import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { Row } from '../../components/Row';
import { TINTED_ICON_SIZE } from '../../components/TintedIcon';
import type { ShelvedChapter } from '../../services/journal/chapterContents';
import { radius } from '../../styles/tokens';

interface Props extends Pick<ShelvedChapter, 'chapter' | 'photoId'> {
  detail: string;
  onPress: () => void;
}

export function ChapterRow({ chapter, photoId, detail, onPress }: Props) {
  return (
    <Row
      leading={<ChapterPicture chapter={chapter} photoId={photoId} style={styles.cover} />}
      title={chapter.title}
      detail={detail}
      lines={2}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: TINTED_ICON_SIZE, height: TINTED_ICON_SIZE, borderRadius: radius.field },
});
