import type { Day } from '@plumlet/core/calendar/days';
import { clearDates, givenDayOf, moveDay } from '@plumlet/core/photos/catchUpChoices';
import type { PlannedDay } from '@plumlet/core/photos/planCatchUp';
import { countOfPhotos } from '@plumlet/core/photos/wording';

import { Button } from '../../components/Button';
import { DayField } from '../../components/DateFields';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import type { Review } from './useReview';

interface Props {
  planned: PlannedDay;
  review: Review;
  onClose: () => void;
}

export function MoveDaySheet({ planned, review, onClose }: Props) {
  const { dateWords } = useFamily();
  const showSnackbar = useSnackbar();
  const { givenDates } = review.choices;

  function move(day: Day) {
    review.choose((choices) => moveDay(choices, planned, day));
    showSnackbar(`Moved to ${dateWords.fullDate(day)}`, async () =>
      review.choose((choices) => ({ ...choices, givenDates })),
    );
    onClose();
  }

  function moveBack() {
    review.choose((choices) => clearDates(choices, planned));
    onClose();
  }

  return (
    <Sheet title="Change the date" onClose={onClose}>
      <DayField
        label={`The date of ${countOfPhotos(planned.photos)}`}
        value={planned.day}
        onChange={move}
      />
      {planned.photos.some((photo) => givenDayOf(review.choices, photo)) && (
        <Button tone="quiet" label="Forget the dates I gave" onPress={moveBack} />
      )}
    </Sheet>
  );
}
