import { countOf } from '@plumlet/core/calendar/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EntryRow } from '../../components/entries/EntryRow';
import { Loaded } from '../../components/Loaded';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { useInfiniteRecords } from '../../hooks/useInfiniteRecords';
import type { ScreenProps } from '../../navigation/routes';
import { decideOnCameAlong, readCameAlong } from '../../services/family/cameAlong';
import { TIMELINE_KINDS, TIMELINE_PAGE_SIZE } from '../../services/journal/timeline';
import { space } from '../../styles/tokens';
import { EarlierChildren } from './EarlierChildren';
import { useCameAlong } from './useCameAlong';

/** What turned private when the parent changed gardens, to share or keep in one step. */
export function CameAlongScreen({ navigation }: ScreenProps<'CameAlong'>) {
  const account = useAccount();
  const { family, user } = useFamily();
  const showSnackbar = useSnackbar();
  const { count, isWaiting } = useCameAlong();
  const entries = useInfiniteRecords({
    key: ['cameAlong'],
    topics: TIMELINE_KINDS,
    firstBatchSize: TIMELINE_PAGE_SIZE,
    read: ({ database }, range) => readCameAlong(database, range),
  });
  const [chosenIds, setChosenIds] = useState<Record<string, string>>({});
  const decision = useAction(async (isShared: boolean) => {
    await decideOnCameAlong(account, { isShared, chosenIds });
    showSnackbar(isShared ? 'Shared with the garden' : 'Kept private');
    navigation.goBack();
  });

  const other = family?.members.find(({ id }) => id !== user.id);
  const canShare = count > 0;
  const footer = isWaiting && (
    <>
      <ProblemNotice problem={decision.problem} />
      {canShare ? (
        <>
          <Button
            label={other ? `Share all with ${other.displayName}` : 'Share all with this garden'}
            busy={decision.isBusy}
            onPress={() => decision.run(true)}
          />
          <Button tone="quiet" label="Keep all private" onPress={() => decision.run(false)} />
        </>
      ) : (
        <Button label="Save" busy={decision.isBusy} onPress={() => decision.run(false)} />
      )}
    </>
  );
  const heading = isWaiting && (
    <View style={styles.heading}>
      <ScreenHeading
        eyebrow="From your earlier garden"
        title={
          canShare ? `${countOf(count, 'entry', 'entries')} came along` : 'Your private entries'
        }
      >
        {canShare
          ? 'Only you can see them for now. What you had made private yourself stays private either way.'
          : 'They stay private. Say who they are about, and they go to that child’s journal.'}
      </ScreenHeading>
      <EarlierChildren chosenIds={chosenIds} onChange={setChosenIds} />
    </View>
  );
  return (
    <Screen bar={<TopBar title="What came along" />} scrolls={false} footer={footer}>
      <Loaded query={entries}>
        {(data) => (
          <AppList
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EntryRow entry={item} />}
            onEndReached={entries.readMore}
            ListHeaderComponent={heading || null}
            ListEmptyComponent={
              isWaiting ? null : (
                <EmptyState icon="leaf-outline" message="Nothing is waiting here." />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.lg, paddingVertical: space.lg } });
