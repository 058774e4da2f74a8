import { nounOf } from '@plumlet/core/photos/wording';
import { MAX_PHOTOS, originalIdOf } from '@plumlet/core/records/memory';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DeniedNotice } from '../DeniedNotice';
import { ProblemNotice } from '../ProblemNotice';
import { Sheet } from '../Sheet';
import { AddPhotoButton, PendingPhoto, PhotoGrid, PhotoThumbnail, GridCell } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { useAddPhotos, type PhotosFieldProps } from './useAddPhotos';
import { WaitingShot } from './WaitingShot';

const WHAT_FITS = `Up to ${MAX_PHOTOS} photos or clips, each clip up to a minute.`;

/** Up to ten photos or clips from the library or the camera. Tapping one captions, moves or removes it. */
export function PhotosField(props: PhotosFieldProps) {
  const { value: photos, onChange } = props;
  const adding = useAddPhotos(props);
  /** `sources`, or the `originalIdOf` a photo. */
  const [sheet, setSheet] = useState<string | null>(null);
  const openPhoto = photos.find((photo) => originalIdOf(photo) === sheet);
  const count = photos.length + adding.pendingCount;
  const shot = adding.waitingShot;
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
      onPress: adding.takePhoto,
    },
    {
      icon: 'videocam-outline',
      text: 'Record a clip',
      disabled: adding.isBusy || adding.isCameraDenied,
      onPress: adding.recordClip,
    },
  ] as const;

  return (
    <>
      {count === 0 ? (
        <View style={styles.empty}>
          <View style={styles.sources}>
            {sources.map((source) => (
              <AddPhotoButton key={source.text} {...source} />
            ))}
          </View>
          <AppText variant="caption" align="center">
            {WHAT_FITS}
          </AppText>
        </View>
      ) : (
        <PhotoGrid>
          {photos.map((photo, index) => (
            <GridCell key={originalIdOf(photo)}>
              <PhotoThumbnail
                photo={photo}
                label={`${nounOf(photo)} ${index + 1}`}
                onPress={() => setSheet(originalIdOf(photo))}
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
      {shot && (
        <WaitingShot
          key={shot.keptAs}
          shot={shot}
          hasRoom={count < MAX_PHOTOS}
          onAdd={() => adding.addShot(shot)}
        />
      )}
      {adding.isCameraDenied && (
        <DeniedNotice onOpenSettings={adding.offerCameraAgain}>
          The camera is switched off for Plumlet. You can allow it in your phone’s settings, or
          choose photos from your library.
        </DeniedNotice>
      )}
      {sheet === 'sources' && (
        <Sheet title="Add photos" onClose={closeSheet}>
          <AppText variant="caption">{WHAT_FITS}</AppText>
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
        <PhotoSheet
          photo={openPhoto}
          photos={photos}
          onChange={onChange}
          onChooseStill={adding.chooseStill}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.sm },
  sources: { minHeight: 111, flexDirection: 'row', gap: space.sm },
});
