import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import type { Photo } from '@plumlet/core/records/memory';
import { StyleSheet, View } from 'react-native';

import { space } from '../../styles/tokens';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { FocalPointField } from './FocalPointField';

interface Props {
  photo: Photo;
  photos: Photo[];
  onChange: (photos: Photo[]) => void;
  onClose: () => void;
}

/** Frames, captions, moves or removes one of a field's photos. */
export function PhotoSheet({ photo, photos, onChange, onClose }: Props) {
  const index = photos.indexOf(photo);
  const others = photos.filter((other) => other !== photo);
  const putAt = (placed: Photo, at: number) =>
    onChange([...others.slice(0, at), placed, ...others.slice(at)]);

  return (
    <Sheet title={`Photo ${index + 1} of ${photos.length}`} onClose={onClose}>
      <FocalPointField
        photo={photo}
        onChange={(focalPoint) => putAt({ ...photo, focalPoint }, index)}
      />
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
