import { countOf } from '@plumlet/core/calendar/wording';
import { photoCountOf, type CatchUpPlan } from '@plumlet/core/photos/planCatchUp';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { space } from '../../styles/tokens';
import type { Review } from './useReview';

function headline({ memories, undated }: CatchUpPlan): string {
  const count = photoCountOf(memories) + undated.length;
  return count === 0 ? 'These are all here already' : countOf(count, 'new photo');
}

export function ReviewSummary({ review }: { review: Review }) {
  const { undated, duplicateCount } = review.plan;
  return (
    <View style={styles.summary}>
      <ScreenHeading eyebrow="Look them over" title={headline(review.plan)} />
      {duplicateCount > 0 && (
        <Notice icon="checkmark-circle-outline">{`We skipped ${countOf(duplicateCount, 'photo')} already in your journal.`}</Notice>
      )}
      <Card padding="rows">
        <SwitchRow
          icon="lock-closed-outline"
          tint="pink"
          title="Private"
          detail="Only you can see them"
          value={review.isPrivate}
          onChange={review.setPrivate}
        />
      </Card>
      <Button
        tone="soft"
        icon="add"
        label="Choose more"
        busy={review.isPicking}
        onPress={review.pick}
      />
      <ProblemNotice problem={review.problem} />
      {undated.length > 0 && (
        <View style={styles.undated}>
          <AppText variant="eyebrow">{countOf(undated.length, 'photo')} with no date</AppText>
          <AppText variant="heading">When was this?</AppText>
        </View>
      )}
      {undated.length > 1 && (
        <Card tint="yellow">
          <DayField
            label="One date for them all"
            hint="Or give each its own, below."
            value={null}
            onChange={(day) => review.giveDate(undated, day)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  undated: { paddingTop: space.md },
});
