import { countOfPhotos } from '@plumlet/core/photos/wording';
import type { Photo } from '@plumlet/core/records/memory';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { AppText } from '../AppText';
import { PhotoView } from '../PhotoView';

/** A photo's aspect ratio, clamped so that it can't take over the screen. */
export const aspectRatioOf = ({ width, height }: Photo) =>
  Math.min(2, Math.max(0.75, width / height));

/** The first three photos of a memory, with a count of the rest beneath them. */
export function CardPhotos({ photos }: { photos: Photo[] }) {
  const styles = useStyles(themedStyles);
  const [first, second, third, ...rest] = photos;
  if (!first) return null;
  if (!second)
    return <PhotoView photo={first} style={{ aspectRatio: Math.max(1, aspectRatioOf(first)) }} />;

  return (
    <View style={styles.collage}>
      <PhotoView photo={first} style={third ? styles.lead : styles.part} />
      <View style={styles.part}>
        <PhotoView photo={second} style={styles.part} />
        {third && <PhotoView photo={third} style={styles.part} />}
        {rest.length > 0 && (
          <AppText
            variant="caption"
            color="violetInk"
            align="center"
            numberOfLines={1}
            aria-label={countOfPhotos(photos)}
            style={styles.more}
          >
            +{rest.length}
          </AppText>
        )}
      </View>
    </View>
  );
}

const GAP = 3;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    collage: { flexDirection: 'row', gap: GAP, aspectRatio: 1.6 },
    lead: { flex: 2 },
    part: { flex: 1, gap: GAP },
    more: { paddingVertical: 2, fontFamily: fonts.bold, backgroundColor: colors.violetFill },
  });
