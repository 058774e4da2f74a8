import type { Photo } from '@plumlet/core/records/memory';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { PhotoView } from '../PhotoView';

/** A photo's own shape, short of one so tall or so wide that it would take over the page. */
export const shapeOf = ({ width, height }: Photo) => Math.min(2, Math.max(0.75, width / height));

/** The first three photos of a memory, with a count of the rest. */
export function Collage({ photos }: { photos: Photo[] }) {
  const styles = useStyles(themedStyles);
  const [first, second, third, ...rest] = photos;
  if (!first) return null;
  if (!second)
    return <PhotoView id={first.id} style={{ aspectRatio: Math.max(1, shapeOf(first)) }} />;

  return (
    <View style={styles.collage}>
      <PhotoView id={first.id} style={third ? styles.lead : styles.part} />
      <View style={styles.part}>
        <PhotoView id={second.id} style={styles.part} />
        {third && <PhotoView id={third.id} style={styles.part} />}
      </View>
      {rest.length > 0 && (
        <View style={styles.more}>
          <AppText variant="strong" aria-label={`${photos.length} photos`}>
            +{rest.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const SEAM = 3;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    collage: { flexDirection: 'row', gap: SEAM, aspectRatio: 1.6 },
    lead: { flex: 2 },
    part: { flex: 1, gap: SEAM },
    more: {
      position: 'absolute',
      right: space.sm,
      bottom: space.sm,
      paddingHorizontal: space.sm,
      paddingVertical: 2,
      borderRadius: radius.round,
      backgroundColor: colors.surface,
    },
  });
