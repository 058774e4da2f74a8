import type { Photo } from '@plumlet/core/records/memory';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoView } from '../../components/PhotoView';
import { Tappable } from '../../components/Tappable';
import { TickMark } from '../../components/TickMark';
import { PHOTO_CORNER, radius, space } from '../../styles/tokens';

interface Props {
  photo: Photo;
  role: 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  onPress: () => void;
  size?: number;
  /** Keeps an unticked photo in full colour, for a list where most are. */
  isUndimmed?: boolean;
}

export function PhotoChoice({
  photo,
  role,
  label,
  isChosen,
  onPress,
  size = 60,
  isUndimmed,
}: Props) {
  const isLeftOut = role === 'checkbox' && !isChosen;
  return (
    <Tappable role={role} aria-label={label} aria-checked={isChosen} onPress={() => onPress()}>
      <PhotoView
        photo={photo}
        style={[
          styles.photo,
          { width: size, height: size },
          isLeftOut && !isUndimmed && styles.leftOut,
        ]}
      />
      {(isChosen || isLeftOut) && (
        <View style={PHOTO_CORNER}>
          <TickMark isTicked={isChosen} size={20} />
        </View>
      )}
    </Tappable>
  );
}

export function PhotoChoices({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { borderRadius: radius.field },
  leftOut: { opacity: 0.55 },
});
