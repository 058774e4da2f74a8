import { dayOf, type Instant } from '@plumlet/core/calendar/days';
import { defaultTimeOn } from '@plumlet/core/photos/photoDate';
import { dateToConfirm } from '@plumlet/core/photos/trustedDate';
import { datesOfPhotos, withDate, type MemoryValues } from '@plumlet/core/writing/memoryValues';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Shows while there is reason to doubt that the memory is from today. Saving waits for the answer. */
export function DateQuestion({ form }: { form: MemoryForm }) {
  const { today, dateWords } = useFamily();
  const { chapters } = form.journal;
  if (form.values.dateSource !== 'unknown') return null;

  const answer = (occurredAt: Instant) =>
    form.change((values) => withDate(values, chapters, occurredAt, 'hand'));
  const doubted = dateToConfirm(datesOfPhotos(form.values).flat());
  return (
    <Card tint="yellow">
      <DayField
        label="When was this?"
        hint={hintFor(form.values)}
        error={form.field('dateSource').error}
        value={null}
        onChange={(day) => answer(defaultTimeOn(day))}
      />
      {doubted && (
        <Button
          tone="quiet"
          label={`It was ${dateWords.fullDate(dayOf(doubted.takenAt))}`}
          onPress={() => answer(doubted.takenAt)}
          style={styles.answer}
        />
      )}
      <Button
        tone="quiet"
        label="It was today"
        onPress={() => answer(defaultTimeOn(today))}
        style={styles.answer}
      />
    </Card>
  );
}

function hintFor(values: MemoryValues): string {
  if (values.photos.length === 0) return 'A guess is fine.';
  return datesOfPhotos(values).flat().length > 0
    ? 'The camera’s clock may have been reset. A guess is fine.'
    : 'The photo doesn’t say. A guess is fine.';
}

const styles = StyleSheet.create({ answer: { marginBottom: -space.sm } });
