import { countOf } from '@plumlet/core/calendar/wording';
import { isResting, type JournalDates } from '@plumlet/core/family/stage';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { PhotoVeil } from '../../components/PhotoVeil';
import { Row } from '../../components/Row';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { countMemoriesInBook, MANY_MEMORIES } from '../../services/book/samples';
import { CoverPicture } from './CoverPicture';
import { useCoverSample } from './useBook';

const COVER_SIZE = 76;

function detailFor(count: number, dates: JournalDates): string {
  if (isResting(dates)) return 'Here if and when you want it';
  if (count === 0) return 'It makes itself as you add memories';
  if (count > MANY_MEMORIES) return 'Hundreds of memories, ready to leaf through';
  return `${countOf(count, 'memory', 'memories')} so far, ready to leaf through`;
}

/** Counts memories and not pages, which would mean laying the book out to show the shelf. */
export function BookBanner() {
  const navigation = useNavigation();
  const journal = useJournal();
  const { data: sample } = useCoverSample();
  const { data: count } = useStoreQuery({
    key: ['memoriesInBook', journal],
    topics: ['memory', 'bookDraft'],
    read: (account) => countMemoriesInBook(account, journal),
    isPaused: !useIsFocused(),
  });

  return (
    <Card tint="violet" padding="rows">
      <Row
        title="Your keepsake book"
        detail={count === undefined ? ' ' : detailFor(count, journal.dates)}
        leading={
          <View>
            <CoverPicture sample={sample} width={COVER_SIZE} />
            <PhotoVeil />
          </View>
        }
        onPress={() => navigation.navigate('Book')}
      />
    </Card>
  );
}
