import { countOfPhotos } from '@plumlet/core/photos/wording';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { ClearedNotice } from './ClearedNotice';
import { PhotoFan } from './PhotoFan';
import type { Review } from './useReview';

export function IntroStep({ bar, review }: { bar: ReactNode; review: Review }) {
  const { newCount } = review.plan;
  const footer = (
    <>
      <ProblemNotice problem={review.problem} />
      {newCount > 0 && (
        <Button
          label={`Carry on with ${countOfPhotos(review.newPhotos)}`}
          disabled={review.isBusy}
          onPress={review.carryOn}
        />
      )}
      <Button
        tone={newCount > 0 ? 'soft' : 'primary'}
        icon="images-outline"
        label={newCount > 0 ? 'Choose other photos' : 'Choose photos'}
        busy={review.isBusy}
        onPress={review.pickAfresh}
      />
    </>
  );
  return (
    <Screen bar={bar} footer={footer}>
      <PhotoFan />
      <ScreenHeading eyebrow="From your photos" title="Bring in the story so far">
        Choose photos, and clips of up to a minute. Each finds its own day and chapter.
      </ScreenHeading>
      <ClearedNotice count={review.clearedCount} />
      <Card padding="rows">
        <Row
          icon="calendar-outline"
          title="Sorted by day"
          detail="You look them over before any is added"
        />
        <Row
          icon="copy-outline"
          tint="violet"
          title="Never twice"
          detail="Photos already in the journal are skipped"
        />
        <Row
          icon="location-outline"
          tint="pink"
          title="No locations"
          detail="Where each was taken is left behind"
        />
      </Card>
    </Screen>
  );
}
