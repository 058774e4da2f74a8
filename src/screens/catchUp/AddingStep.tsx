import { countOf } from '@plumlet/core/calendar/wording';
import { childIdsOf } from '@plumlet/core/family/journals';
import { photoCountOf } from '@plumlet/core/photos/planCatchUp';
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
import { unreadableText } from '../../services/photos/importPhoto';
import { radius, space } from '../../styles/tokens';
import { PhotoFan } from './PhotoFan';
import type { Review } from './useReview';

interface Props {
  bar: ReactNode;
  review: Review;
  onReviewRest: () => void;
}

/** Adds the chosen memories as soon as it shows, then says how it went. */
export function AddingStep({ bar, review, onReviewRest }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const childIds = childIdsOf(useJournal());
  const source = useServices().photos;
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { run, abort, hasEnded, problem } = useAbortableAction((signal) =>
    catchUp(account, source, {
      memories: review.chosen,
      childIds,
      isPrivate: review.isPrivate,
      signal,
      onProgress: setProgress,
    }),
  );
  useOnMount(run);
  // Going back stops it first, so that the parent sees how far it got.
  usePreventRemove(!hasEnded, abort);

  const { photosTried, photosKept, memoriesKept, unreadable } = progress;
  const total = photoCountOf(review.chosen);
  if (!hasEnded) {
    return (
      <Screen bar={bar} footer={<Button tone="soft" label="Stop here" onPress={abort} />}>
        <AddingProgress done={photosTried} total={total} />
      </Screen>
    );
  }

  const isUnfinished = photosKept + unreadable.length < total + review.plan.undated.length;
  return (
    <Screen bar={bar} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <View style={styles.middle}>
        <PhotoFan isDone={memoriesKept > 0} />
        <AppText variant="title" align="center" aria-live="polite">
          {memoriesKept > 0
            ? `${countOf(memoriesKept, 'memory', 'memories')} added`
            : 'Nothing added yet'}
        </AppText>
        {photosKept > 0 && (
          <AppText align="center" color="secondaryInk">
            Your chapters have {countOf(photosKept, 'new photo')}. Open any memory to add a few
            words.
          </AppText>
        )}
        <ProblemNotice problem={problem} />
        {unreadable.length > 0 && <Notice tint="yellow">{unreadableText(unreadable)}</Notice>}
        {isUnfinished && (
          <Button tone="soft" label="Carry on with the rest" onPress={onReviewRest} />
        )}
      </View>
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
      <ProgressBar aria-label="Adding photos" animatedValue={done / total} style={styles.track} />
      <AppText align="center" color="secondaryInk">
        Keep Plumlet open for this. If you stop, every finished memory stays.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  track: { height: 10, borderRadius: radius.round },
});
