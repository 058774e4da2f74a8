import { useState } from 'react';

import { TopBar } from '../../components/TopBar';
import { AddingStep } from './AddingStep';
import { IntroStep } from './IntroStep';
import { ReviewStep } from './ReviewStep';
import { useReview } from './useReview';

export function CatchUpScreen() {
  const review = useReview();
  const [isAdding, setAdding] = useState(false);
  const bar = <TopBar title="Catch up" />;

  function reviewRest() {
    review.refresh();
    setAdding(false);
  }

  if (isAdding) return <AddingStep bar={bar} review={review} onReviewRest={reviewRest} />;
  if (review.hasPicked)
    return <ReviewStep bar={bar} review={review} onAdd={() => setAdding(true)} />;
  return <IntroStep bar={bar} review={review} />;
}
