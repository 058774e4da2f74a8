import { dayOf } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { chosenChapter } from '@plumlet/core/family/chapters';
import { isFirst } from '@plumlet/core/writing/firsts';
import { withDate, type DateSource } from '@plumlet/core/writing/memoryValues';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { InstantField } from '../../components/DateFields';
import { factLine, timeOfMemory } from '../../components/entries/byline';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import { AboutChips } from './AboutChips';
import { ChapterSheet } from './ChapterSheet';
import type { MemoryForm } from './useMemoryForm';

const DATE_SOURCES: Partial<Record<DateSource, string>> = {
  photo: 'From the photo',
  fileName: 'From the photo’s name',
};

/** What every type of memory has: a date, a chapter and its flags. */
export function MemoryDetails({ form }: { form: MemoryForm }) {
  const { family, today, dateWords } = useFamily();
  const { chapters, dates } = form.journal;
  const [isDateOpen, setDateOpen] = useState(false);
  const [isChoosingChapter, setChoosingChapter] = useState(false);
  const { occurredAt, dateSource } = form.values;
  const day = dayOf(occurredAt);
  const isDated = dateSource !== 'unknown';
  const when = [dateWords.friendlyDate(day, today), timeOfMemory(occurredAt, dateWords)];
  const tellsPartner = family?.members.length === 2 && !form.values.private;

  return (
    <Card padding="rows">
      <AboutChips form={form} />
      <Row
        icon="calendar-outline"
        title={isDated ? when.filter(Boolean).join(', ') : 'No day chosen yet'}
        detail={factLine(DATE_SOURCES[dateSource], isDated && ageLabel(dates, day))}
        onPress={() => setDateOpen(!isDateOpen)}
      />
      {isDateOpen && (
        <View style={styles.date}>
          <InstantField
            label="When"
            value={occurredAt}
            onChange={(picked) =>
              form.change((values) => withDate(values, chapters, picked, 'hand'))
            }
          />
        </View>
      )}
      <Row
        icon="book-outline"
        tint="violet"
        title={form.chapter.label}
        detail={chosenChapter(chapters, form.values) ? 'Chosen by you' : 'Suggested by the date'}
        onPress={() => setChoosingChapter(true)}
      />
      <SwitchRow
        icon="star-outline"
        tint="teal"
        title="A first"
        detail="It shows in Firsts"
        value={isFirst(form.values)}
        onChange={(first) => form.change({ first })}
      />
      <SwitchRow
        icon="sparkles-outline"
        tint="yellow"
        title="Special moment"
        detail={tellsPartner ? 'Your partner gets a quiet note' : 'It flowers in your garden'}
        {...form.field('special')}
      />
      <SwitchRow
        icon="lock-closed-outline"
        tint="pink"
        title="Private"
        detail="Only you can see it"
        {...form.field('private')}
      />
      {isChoosingChapter && <ChapterSheet form={form} onClose={() => setChoosingChapter(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { paddingBottom: space.sm } });
