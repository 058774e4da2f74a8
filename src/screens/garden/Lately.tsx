import { dayOfLatestLoss } from '@plumlet/core/family/stage';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EntryRow } from '../../components/entries/EntryRow';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readLately } from '../../services/journal/lately';
import { TIMELINE_KINDS } from '../../services/journal/timeline';

export function Lately() {
  const navigation = useNavigation();
  const { journals } = useFamily();
  const journal = useJournal();
  const latest = useStoreQuery({
    key: ['lately', journals, journal.id],
    topics: TIMELINE_KINDS,
    read: ({ database }) => readLately(database, journals, journal),
  });

  const hasHadLoss =
    dayOfLatestLoss(journal.dates) ?? journal.children.some(({ restingSince }) => restingSince);
  if (hasHadLoss && latest.data?.length === 0) return null;

  const empty = (
    <Row
      icon="sunny-outline"
      tint="yellow"
      title="Keep a first memory"
      detail="A photo or a line is plenty, whenever you like."
      onPress={() => navigation.navigate('MemoryEditor', {})}
    />
  );
  return (
    <>
      <AppText variant="heading">Lately</AppText>
      <Card padding="rows">
        <Loaded query={latest}>
          {(entries) =>
            entries.length === 0
              ? empty
              : entries.map((entry) => <EntryRow key={entry.id} entry={entry} />)
          }
        </Loaded>
      </Card>
    </>
  );
}
