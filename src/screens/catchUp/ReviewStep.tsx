import { countOf } from '@plumlet/core/calendar/wording';
import { countOfPhotos } from '@plumlet/core/photos/wording';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { factLine } from '../../components/entries/byline';
import { Screen } from '../../components/Screen';
import { ReviewList } from './ReviewList';
import type { Review } from './useReview';

export function ReviewStep({ bar, review }: { bar: ReactNode; review: Review }) {
  const { plan, chosen } = review;
  const footer = chosen.length > 0 && (
    <>
      <Button
        label={`Add ${countOf(chosen.length, 'memory', 'memories')}`}
        disabled={review.isBusy}
        onPress={review.startAdding}
      />
      <AppText variant="caption" align="center">
        {factLine(
          countOfPhotos(chosen.flatMap(({ photos }) => photos)),
          plan.undated.length > 0 && `leaves out ${plan.undated.length} with no date`,
        )}
      </AppText>
    </>
  );

  return (
    <Screen bar={bar} scrolls={false} footer={footer}>
      <ReviewList review={review} />
    </Screen>
  );
}
