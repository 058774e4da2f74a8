import type { Day } from '@plumlet/core/calendar/days';
import { someTimeOn } from '@plumlet/core/photos/photoDate';
import { withDate } from '@plumlet/core/writing/memoryValues';

import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryForm } from './useMemoryForm';

/** Shows only while there is reason to doubt that the memory is from today. */
export function DateQuestion({ form }: { form: MemoryForm }) {
  const { chapters } = useFamily();
  const { dateSource, photos } = form.values;
  if (dateSource !== 'unknown') return null;

  const answer = (day: Day) =>
    form.change((values) => withDate(values, chapters, someTimeOn(day), 'hand'));
  return (
    <Card tint="yellow">
      <DayField
        label="When was this?"
        hint={`${photos.length > 0 ? 'The photo doesn’t say. ' : ''}Skip this if it was today.`}
        value={null}
        onChange={answer}
      />
    </Card>
  );
}
