import { countOf } from '@plumlet/core/calendar/wording';
import { isResting, type JournalDates } from '@plumlet/core/family/stage';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { plumletCount } from '@plumlet/core/garden/plantOn';
import { gardenMarkup, SCENE } from '@plumlet/core/garden/scene';
import { svgDocument } from '@plumlet/core/garden/shapes';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { countMemoriesInBook, MANY_MEMORIES } from '../../services/book/journal';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

const COVER_SIZE = 60;
const AROUND_TREE = `${(SCENE.width - SCENE.height) / 2} 0 ${SCENE.height} ${SCENE.height}`;

function detailFor(count: number, dates: JournalDates): string {
  if (isResting(dates)) return 'Here if and when you want it';
  if (count === 0) return 'It makes itself as you add memories';
  if (count > MANY_MEMORIES) return 'Hundreds of memories, ready to leaf through';
  return `${countOf(count, 'memory', 'memories')} so far, ready to leaf through`;
}

/** Counts memories and not pages, which would mean laying the book out to show the shelf. */
export function BookBanner() {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { today } = useFamily();
  const journal = useJournal();
  const { dates } = journal;
  const { data: count } = useStoreQuery({
    key: ['memoriesInBook', journal],
    topics: ['memory', 'bookDraft'],
    read: (account) => countMemoriesInBook(account, journal),
  });

  const { stage } = gardenOn(dates, today);
  const garden = svgDocument(AROUND_TREE, gardenMarkup(stage, plumletCount(journal)));
  return (
    <Card tint="violet" padding="rows">
      <Row
        title="Your keepsake book"
        detail={count === undefined ? ' ' : detailFor(count, dates)}
        leading={
          <View aria-hidden style={styles.book}>
            <SvgXml xml={garden} width={COVER_SIZE} height={COVER_SIZE} />
          </View>
        }
        onPress={() => navigation.navigate('Book')}
      />
    </Card>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    book: {
      overflow: 'hidden',
      borderLeftWidth: 5,
      borderLeftColor: colors.action,
      borderRadius: space.xs,
      backgroundColor: colors.bookCover,
    },
  });
