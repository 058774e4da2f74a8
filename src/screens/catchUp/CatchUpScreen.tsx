import { useState } from 'react';

import { TopBar } from '../../components/TopBar';
import { AddingPage } from './AddingPage';
import { InvitationPage } from './InvitationPage';
import { ReviewPage } from './ReviewPage';
import { useReview } from './useReview';

export function CatchUpScreen() {
  const review = useReview();
  const [isAdding, setAdding] = useState(false);
  const bar = <TopBar title="Catch up" />;

  function reviewRest() {
    review.refresh();
    setAdding(false);
  }

  if (isAdding) return <AddingPage bar={bar} review={review} onReviewRest={reviewRest} />;
  if (review.hasPicked)
    return <ReviewPage bar={bar} review={review} onAdd={() => setAdding(true)} />;
  return <InvitationPage bar={bar} review={review} />;
}
