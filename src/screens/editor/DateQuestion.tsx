import type { Day } from '@plumlet/core/calendar/days';
import { defaultTimeOn } from '@plumlet/core/photos/photoDate';
import { withDate } from '@plumlet/core/writing/memoryValues';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import type { MemoryForm } from './useMemoryForm';

/** Shows while there is reason to doubt that the memory is from today. Saving waits for the answer. */
export function DateQuestion({ form }: { form: MemoryForm }) {
  const { today } = useFamily();
  const { chapters } = form.journal;
  const { dateSource, photos } = form.values;
  if (dateSource !== 'unknown') return null;

  const answer = (day: Day) =>
    form.change((values) => withDate(values, chapters, defaultTimeOn(day), 'hand'));
  const hint = `${photos.length > 0 ? 'The photo doesn’t say. ' : ''}A guess is fine.`;
  return (
    <Card tint="yellow">
      <DayField
        label="When was this?"
        hint={hint}
        error={form.field('dateSource').error}
        value={null}
        onChange={answer}
      />
      <Button
        tone="quiet"
        label="It was today"
        onPress={() => answer(today)}
        style={styles.today}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ today: { marginBottom: -space.sm } });
