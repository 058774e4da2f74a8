import { friendlyDate } from '@plumlet/core/calendar/wording';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { useNavigation } from '@react-navigation/native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { factLine, rejectionText } from '../../components/entries/byline';
import { EntryMarks } from '../../components/entries/EntryMarks';
import { summarizeGrowth } from '../../components/entries/summarizeGrowth';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { readGrowthLog } from '../../services/care/growthLog';
import type { StoredRecord } from '../../services/store/storedRecord';
import { GrowthCard } from './GrowthCard';

export function GrowthLogScreen({ navigation }: ScreenProps<'GrowthLog'>) {
  const [child] = useJournal().children;
  const growth = useStoreQuery({
    key: ['growthLog', child.ids],
    topics: ['growthEntry', 'birthStory'],
    read: (account) => readGrowthLog(account, child),
  });
  const add = () => navigation.navigate('GrowthEditor', {});

  return (
    <Screen
      bar={<TopBar title="Growth" />}
      scrolls={false}
      footer={<Button icon="add" label="Add a measurement" onPress={add} />}
    >
      <Loaded query={growth}>
        {({ entries, measured }) => (
          <AppList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <GrowthRow entry={item} />}
            ListHeaderComponent={<GrowthCard entries={measured} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function GrowthRow({ entry }: { entry: StoredRecord<'growthEntry'> }) {
  const navigation = useNavigation();
  const { units, today } = useFamily();
  const { dates } = useJournal();
  const { icon, tint, title, open } = summarizeGrowth(entry, units);
  const { date } = entry.data;
  const detail = entry.rejection
    ? rejectionText(entry.rejection)
    : factLine(friendlyDate(date, today), ageLabel(dates, date));
  return (
    <Row
      icon={icon}
      tint={tint}
      title={title}
      detail={detail}
      trailing={entry.data.private ? <EntryMarks isPrivate /> : undefined}
      onPress={() => open(navigation)}
    />
  );
}
