import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { summarizeMemory } from '../../components/entries/summarizeMemory';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { keptUntil, readRecentlyDeleted } from '../../services/journal/recentlyDeleted';
import type { StoredRecord } from '../../services/store/storedRecord';
import { space } from '../../styles/tokens';
import { DeletedActions } from './DeletedActions';

const INTRO = `A memory that you delete waits here for ${DAYS_KEPT_AFTER_DELETION} days, where only you can see it.`;

export function RecentlyDeletedScreen() {
  const deleted = useStoreQuery({
    key: ['recentlyDeleted'],
    topics: ['memory'],
    read: readRecentlyDeleted,
  });

  return (
    <Screen bar={<TopBar title="Recently deleted" />} scrolls={false}>
      <Loaded query={deleted}>
        {(memories) =>
          memories.length === 0 ? (
            <EmptyState icon="trash-outline" message={`Nothing here. ${INTRO}`} />
          ) : (
            <AppList
              data={memories}
              keyExtractor={({ id }) => id}
              // The key keeps a recycled item from carrying an open sheet over to another memory.
              renderItem={({ item }) => <DeletedMemory key={item.id} memory={item} />}
              ListHeaderComponent={
                <AppText color="secondaryInk" style={styles.intro}>
                  {INTRO}
                </AppText>
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function DeletedMemory({ memory }: { memory: StoredRecord<'memory'> }) {
  const { dateWords } = useFamily();
  const navigation = useNavigation();
  const summary = summarizeMemory(memory, dateWords);
  const { deletedAt } = memory.data;
  return (
    <View style={styles.item}>
      <Card>
        <Row
          leading={<EntryPicture {...summary} />}
          title={summary.title}
          detail={
            deletedAt ? `Kept until ${dateWords.dayAndMonth(keptUntil(deletedAt))}` : undefined
          }
          lines={2}
          onPress={() => summary.open(navigation)}
        />
        <DeletedActions id={memory.id} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: space.lg },
  item: { paddingBottom: space.md },
});
