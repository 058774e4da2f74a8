import { chapterOfMemory } from '@plumlet/core/family/chapters';
import { SCENE } from '@plumlet/core/garden/scene';
import type { Memory } from '@plumlet/core/records/memory';
import {
  photoRows,
  PICTURE,
  type PictureLines,
  type PictureText,
} from '@plumlet/core/share/memoryPicture';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { FramedImage } from '../../components/FramedImage';
import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { useJournal } from '../../contexts/JournalContext';
import type { PhotoFile } from '../../services/share/picturePhotos';
import { lightColors } from '../../styles/colors';
import { lightTheme } from '../../styles/theme';
import { points } from './pictureScale';
import { PictureWords } from './PictureWords';

interface Props {
  ref: Ref<View>;
  memory: Memory;
  authorId: string | null;
  photos: PhotoFile[];
  text: PictureText;
  addedLines: PictureLines;
  /** Called once a photo is drawn, or has failed to be. */
  onPhotoReady: (id: string) => void;
}

/** A memory as the picture that is sent. It is the same at night, and at any text size. */
export function MemoryPicture({ ref, onPhotoReady, ...content }: Props) {
  const { memory, photos, text } = content;
  const isLetter = memory.type === 'letter';
  const chapter = chapterOfMemory(useJournal().chapters, memory);
  return (
    <ThemeProvider theme={lightTheme}>
      <View ref={ref} collapsable={false} style={[styles.picture, isLetter && styles.letter]}>
        {photoRows(photos).map(({ tiles, height }, index) => (
          <View key={index} style={[styles.row, { height: points(height) }]}>
            {tiles.map(({ photo, aspect }) => (
              <View key={photo.id} style={{ flex: tiles.length > 1 ? aspect : 1 }}>
                <FramedImage
                  uri={photo.uri}
                  framing={photo}
                  onLoadEnd={() => onPhotoReady(photo.id)}
                />
              </View>
            ))}
          </View>
        ))}
        {photos.length === 0 && text.isBrief && !isLetter && (
          <ChapterPicture chapter={chapter} style={styles.drawing} />
        )}
        <PictureWords {...content} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: points(PICTURE.width),
    gap: points(PICTURE.gap),
    backgroundColor: lightColors.surface,
  },
  letter: { backgroundColor: lightColors.letter },
  row: { flexDirection: 'row', gap: points(PICTURE.gap) },
  drawing: { aspectRatio: SCENE.width / SCENE.height },
});
