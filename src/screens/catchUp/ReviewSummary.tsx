import { countOfPhotos } from '@plumlet/core/photos/wording';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { ClearedNotice } from './ClearedNotice';
import type { Review } from './useReview';

export function ReviewSummary({ review }: { review: Review }) {
  const { newCount, duplicateCount } = review.plan;
  return (
    <>
      {newCount > 0 ? (
        <ScreenHeading eyebrow="Look them over" title={countOfPhotos(review.newPhotos, 'new')}>
          Tap one to leave it out. Your choices are kept.
        </ScreenHeading>
      ) : (
        <ScreenHeading eyebrow="Look them over" title="These are all here already" />
      )}
      {duplicateCount > 0 && (
        <Notice icon="checkmark-circle-outline">{`We skipped ${countOfPhotos(review.duplicates)} already in your journal.`}</Notice>
      )}
      <ProblemNotice problem={review.problem} />
      <ClearedNotice count={review.clearedCount} />
      <Card padding="rows">
        <SwitchRow
          icon="lock-closed-outline"
          tint="pink"
          title="Private"
          detail="Only you can see them"
          value={review.choices.isPrivate}
          onChange={(isPrivate) => review.choose((choices) => ({ ...choices, isPrivate }))}
        />
      </Card>
      <Button
        tone="soft"
        icon="add"
        label="Choose more"
        busy={review.isBusy}
        onPress={review.pickMore}
      />
    </>
  );
}
