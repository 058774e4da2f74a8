import { MAX_PHOTOS } from '@plumlet/core/records/memory';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { DeniedNotice } from '../DeniedNotice';
import { ProblemNotice } from '../ProblemNotice';
import { Sheet } from '../Sheet';
import { AddPhotoButton, PendingPhoto, PhotoGrid, PhotoThumbnail, GridCell } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { useAddPhotos, type PhotosFieldProps } from './useAddPhotos';

/** Up to ten photos from the library or the camera. Tapping one captions, moves or removes it. */
export function PhotosField(props: PhotosFieldProps) {
  const { value: photos, onChange } = props;
  const adding = useAddPhotos(props);
  /** `sources`, or the id of a photo. */
  const [sheet, setSheet] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === sheet);
  const count = photos.length + adding.pendingCount;
  const closeSheet = () => setSheet(null);

  const sources = [
    {
      icon: 'images-outline',
      text: 'Choose photos',
      disabled: adding.isBusy,
      onPress: adding.fromLibrary,
    },
    {
      icon: 'camera-outline',
      text: 'Take a photo',
      disabled: adding.isBusy || adding.isCameraDenied,
      onPress: adding.fromCamera,
    },
  ] as const;

  return (
    <>
      {count === 0 ? (
        <View style={styles.sources}>
          {sources.map((source) => (
            <AddPhotoButton key={source.text} {...source} />
          ))}
        </View>
      ) : (
        <PhotoGrid>
          {photos.map((photo, index) => (
            <GridCell key={photo.id}>
              <PhotoThumbnail
                photo={photo}
                label={`Photo ${index + 1}`}
                onPress={() => setSheet(photo.id)}
              />
            </GridCell>
          ))}
          {Array.from({ length: adding.pendingCount }, (_, index) => (
            <GridCell key={index}>
              <PendingPhoto />
            </GridCell>
          ))}
          {count < MAX_PHOTOS && (
            <GridCell>
              <AddPhotoButton
                icon="add"
                label="Add photos"
                text={`${count} of ${MAX_PHOTOS}`}
                disabled={adding.isBusy}
                onPress={() => setSheet('sources')}
              />
            </GridCell>
          )}
        </PhotoGrid>
      )}
      <ProblemNotice problem={adding.problem} />
      {adding.isCameraDenied && (
        <DeniedNotice onOpenSettings={adding.offerCameraAgain}>
          The camera is switched off for Plumlet. You can allow it in your phone’s settings, or
          choose photos from your library.
        </DeniedNotice>
      )}
      {sheet === 'sources' && (
        <Sheet title="Add photos" onClose={closeSheet}>
          {sources.map(({ text, onPress, ...button }) => (
            <Button
              key={text}
              tone="soft"
              label={text}
              {...button}
              onPress={() => {
                closeSheet();
                onPress();
              }}
            />
          ))}
        </Sheet>
      )}
      {openPhoto && (
        <PhotoSheet photo={openPhoto} photos={photos} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { minHeight: 111, flexDirection: 'row', gap: space.sm },
});
