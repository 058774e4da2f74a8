import { ageOn, isInCare, type Baby } from '@plumlet/core/care/babies';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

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
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readGrowthLog } from '../../services/care/growthLog';
import type { StoredRecord } from '../../services/store/storedRecord';
import { space } from '../../styles/tokens';
import { ChosenBaby, type BabyLogProps } from './ChosenBaby';
import { GrowthCard } from './GrowthCard';

export function GrowthLogScreen() {
  return <ChosenBaby>{(props) => <GrowthLog {...props} />}</ChosenBaby>;
}

function GrowthLog({ baby, choice }: BabyLogProps) {
  const navigation = useNavigation();
  const growth = useStoreQuery({
    key: ['growthLog', baby.ids],
    topics: ['growthEntry', 'birthStory'],
    read: (account) => readGrowthLog(account, baby),
  });
  const add = () => navigation.navigate('GrowthEditor', { childId: baby.id });

  return (
    <Screen
      bar={<TopBar title="Growth" />}
      scrolls={false}
      footer={isInCare(baby) && <Button icon="add" label="Add a measurement" onPress={add} />}
    >
      {choice && <View style={styles.choice}>{choice}</View>}
      <Loaded query={growth}>
        {({ entries, measured }) => (
          <AppList
            key={baby.id}
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <GrowthRow entry={item} baby={baby} />}
            ListHeaderComponent={<GrowthCard entries={measured} isInCare={isInCare(baby)} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function GrowthRow({ entry, baby }: { entry: StoredRecord<'growthEntry'>; baby: Baby }) {
  const navigation = useNavigation();
  const { units, today, dateWords } = useFamily();
  const { icon, tint, title, open } = summarizeGrowth(entry, units);
  const { date } = entry.data;
  const detail = entry.rejection
    ? rejectionText(entry.rejection)
    : factLine(dateWords.friendlyDate(date, today), ageOn(baby, date));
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

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
