import { sum } from '@plumlet/core/book/layout/blocks';
import type { Book, Volume } from '@plumlet/core/book/types';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import type { BookState } from '../../../services/book/OpenBook';
import { openAt } from '../../../services/book/spreads';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';
import { formatName } from '../ordering/formatName';
import { usePrice } from '../ordering/usePrice';

function pagesText({ volumes }: Book): string {
  const pages = `${sum(volumes.map(({ pages }) => pages.length))} pages`;
  return volumes.length > 1 ? `${pages} in ${volumes.length} volumes` : pages;
}

/** Stays in view while choices are made, and shows what they come to. */
export function Summary({ state }: { state: BookState }) {
  const styles = useStyles(themedStyles);
  const { laidOut, bookmark, isCurrent } = state;
  const volume = laidOut && openAt(laidOut.book, bookmark).volume;
  return (
    <View accessible aria-live="polite" aria-busy={!isCurrent} style={styles.summary}>
      <View style={styles.words}>
        <AppText variant="strong">
          {laidOut ? pagesText(laidOut.book) : 'Counting the pages…'}
        </AppText>
        <AppText variant="caption">{volume ? formatName(volume.format) : ' '}</AppText>
      </View>
      {isCurrent && volume ? <Amount volume={volume} /> : <Spinner />}
    </View>
  );
}

/** Each volume is ordered by itself, so this is the price of the one that is open. */
function Amount({ volume: { format, pages, number, volumeCount } }: { volume: Volume }) {
  const price = usePrice(format, pages.length);
  if (!price) return null;
  return (
    <View>
      <AppText variant="strong" align="right">
        {price.amount}
      </AppText>
      <AppText variant="caption" align="right">
        {volumeCount > 1 ? `volume ${number}` : 'in print'}
      </AppText>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.button,
      backgroundColor: colors.violetFill,
    },
    words: { flex: 1 },
  });
