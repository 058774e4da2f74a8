import { nounOf } from '@plumlet/core/photos/wording';
import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import type { Photo } from '@plumlet/core/records/memory';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { StillChooser } from '../clips/StillChooser';
import { useClipPlayer } from '../clips/useClipPlayer';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { FocalPointField } from './FocalPointField';

interface Props {
  photo: Photo;
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
  onChooseStill: (clipId: string, atMs: number) => Promise<void>;
  onClose: () => void;
}

/** Frames, captions, moves or removes one of a field's photos, or changes a clip's still. */
export function PhotoSheet({ photo, photos, onChange, onChooseStill, onClose }: Props) {
  const { clip } = photo;
  const player = useClipPlayer(clip?.id);
  const [isChoosingStill, setChoosingStill] = useState(false);
  const index = photos.indexOf(photo);
  const others = photos.filter((other) => other !== photo);
  const putAt = (placed: Photo, at: number) =>
    onChange([...others.slice(0, at), placed, ...others.slice(at)]);

  if (isChoosingStill && clip && player) {
    return (
      <Sheet title="Choose the still" hasWheelPicker onClose={onClose}>
        <StillChooser
          photo={photo}
          durationMs={clip.durationMs}
          player={player}
          onChoose={(atMs) => onChooseStill(clip.id, atMs)}
          onClose={() => setChoosingStill(false)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={`${nounOf(photo)} ${index + 1} of ${photos.length}`} onClose={onClose}>
      <FocalPointField
        photo={photo}
        onChange={(focalPoint) => putAt({ ...photo, focalPoint }, index)}
      />
      {clip && (
        <Button
          tone="soft"
          icon="film-outline"
          label="Choose another still"
          onPress={() => setChoosingStill(true)}
        />
      )}
      <TextField
        label="Caption"
        defaultValue={photo.caption}
        maxLength={TEXT_LIMITS.caption}
        returnKeyType="done"
        onChangeText={(caption) => putAt({ ...photo, caption }, index)}
      />
      {others.length > 0 && (
        <View style={styles.pair}>
          <Button
            tone="soft"
            label="Move left"
            repeats
            disabled={index === 0}
            onPress={() => putAt(photo, index - 1)}
            style={styles.half}
          />
          <Button
            tone="soft"
            label="Move right"
            repeats
            disabled={index === others.length}
            onPress={() => putAt(photo, index + 1)}
            style={styles.half}
          />
        </View>
      )}
      <View style={styles.pair}>
        <Button tone="danger" label="Remove" onPress={() => onChange(others)} style={styles.half} />
        <Button label="Done" onPress={onClose} style={styles.half} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: '48%' },
});
