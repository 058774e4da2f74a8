import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { PhotoFan } from './PhotoFan';
import type { Review } from './useReview';

export function IntroStep({ bar, review }: { bar: ReactNode; review: Review }) {
  const footer = (
    <>
      <ProblemNotice problem={review.problem} />
      <Button
        icon="images-outline"
        label="Choose photos"
        busy={review.isPicking}
        onPress={review.pick}
      />
    </>
  );
  return (
    <Screen bar={bar} footer={footer}>
      <PhotoFan />
      <ScreenHeading eyebrow="From your photos" title="Bring in the story so far">
        Choose as many as you like, and each finds its own day and chapter.
      </ScreenHeading>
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
          detail="Where a photo was taken is left behind"
        />
      </Card>
    </Screen>
  );
}
