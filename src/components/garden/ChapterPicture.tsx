import type { Chapter } from '@plumlet/core/family/chapters';
import { chapterPicture } from '@plumlet/core/garden/chapterPicture';
import { plumletCount } from '@plumlet/core/garden/plantOn';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useJournal } from '../../contexts/JournalContext';
import { useIsNight } from '../../styles/theme';
import { PhotoView } from '../PhotoView';

interface Props {
  chapter: Chapter;
  photoId?: string | null;
  style: StyleProp<ViewStyle>;
}

/** A chapter's cover photo, or else a drawing from the garden. */
export function ChapterPicture({ chapter, photoId, style }: Props) {
  const journal = useJournal();
  const isNight = useIsNight();
  if (photoId) return <PhotoView id={photoId} style={style} />;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml
          xml={chapterPicture(chapter, plumletCount(journal), { isNight })}
          width="100%"
          height="100%"
          preserveAspectRatio="xMidYMid slice"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
