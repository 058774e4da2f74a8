import { countOf } from '@plumlet/core/calendar/wording';
import { childIdsOf } from '@plumlet/core/family/journals';
import { photoCountOf } from '@plumlet/core/photos/catchUpChoices';
import { fullestDays } from '@plumlet/core/photos/fullestDays';
import { countOfPhotos, unreadableText } from '@plumlet/core/photos/wording';
import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAbortableAction } from '../../hooks/useAbortableAction';
import { useOnMount } from '../../hooks/useOnMount';
import { catchUp, NO_PROGRESS } from '../../services/photos/catchUp';
import { radius, space } from '../../styles/tokens';
import { FullDayCard } from './FullDayCard';
import { PhotoFan } from './PhotoFan';
import type { Review } from './useReview';

interface Props {
  bar: ReactNode;
  review: Review;
}

/** Adds the chosen memories as soon as it shows, then says how it went. */
export function AddingStep({ bar, review }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const journal = useJournal();
  const source = useServices().photos;
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { run, abort, hasEnded, problem } = useAbortableAction(async (signal) => {
    const outcome = await catchUp(account, source, {
      memories: review.chosen,
      childIds: childIdsOf(journal),
      isPrivate: review.choices.isPrivate,
      signal,
      onProgress: setProgress,
    });
    if (outcome === 'finished') await review.finish();
  });
  useOnMount(run);
  // Going back stops it first, so that the parent sees how far it got.
  usePreventRemove(!hasEnded, abort);

  const { photosTried, added, unreadable } = progress;
  const total = photoCountOf(review.chosen);
  if (!hasEnded) {
    return (
      <Screen bar={bar} footer={<Button tone="soft" label="Stop here" onPress={abort} />}>
        <AddingProgress done={photosTried} total={total} />
      </Screen>
    );
  }

  const photosKept = photoCountOf(added);
  const days = fullestDays(added, journal);
  const isUnfinished = photosKept + unreadable.length < total + review.plan.undated.length;
  return (
    <Screen bar={bar} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <View style={styles.middle}>
        <PhotoFan isDone={added.length > 0} />
        <AppText variant="title" align="center" aria-live="polite">
          {added.length > 0
            ? `${countOf(added.length, 'memory', 'memories')} added`
            : 'Nothing added yet'}
        </AppText>
        {photosKept > 0 && (
          <AppText align="center" color="secondaryInk">
            Your chapters have{' '}
            {countOfPhotos(
              added.flatMap(({ photos }) => photos),
              'new',
            )}
            .
          </AppText>
        )}
        <ProblemNotice problem={problem ?? review.problem} />
        {unreadable.length > 0 && <Notice tint="yellow">{unreadableText(unreadable)}</Notice>}
        {isUnfinished && (
          <Button tone="soft" label="Carry on with the rest" onPress={review.carryOn} />
        )}
      </View>
      {days.length > 0 && (
        <View style={styles.days}>
          <View>
            <AppText variant="eyebrow">{days.length > 1 ? 'The fullest days' : 'That day'}</AppText>
            <AppText variant="heading">Add a line, if you like</AppText>
          </View>
          {days.map((day) => (
            <FullDayCard key={day.memoryId} {...day} />
          ))}
        </View>
      )}
    </Screen>
  );
}

function AddingProgress({ done, total }: { done: number; total: number }) {
  useFocusEffect(useServices().keepAwake);
  return (
    <View style={styles.middle}>
      <PhotoFan />
      <AppText variant="title" align="center">
        {done} of {countOf(total, 'photo')}
      </AppText>
      <ProgressBar
        aria-label="Adding photos"
        animatedValue={total && done / total}
        style={styles.track}
      />
      <AppText align="center" color="secondaryInk">
        Keep Plumlet open for this. If you stop, every finished memory stays.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  days: { gap: space.md, paddingTop: space.sm },
  track: { height: 10, borderRadius: radius.round },
});
