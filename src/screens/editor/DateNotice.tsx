import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOn, chooseChapter } from '@plumlet/core/family/chapters';
import { isLongBefore } from '@plumlet/core/photos/trustedDate';

import { Notice } from '../../components/Notice';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryForm } from './useMemoryForm';

/** Points out a new date that lies outside the chosen chapter, or far outside the journal. */
export function DateNotice({ form }: { form: MemoryForm }) {
  const { dateWords } = useFamily();
  const { journal, chapter, values } = form;
  if (values.dateSource === 'unknown' || values.occurredAt === form.saved?.occurredAt) return null;
  const day = dayOf(values.occurredAt);
  const suggested = chapterOn(journal.chapters, day);

  if (values.dateSource !== 'hand' && isLongBefore(journal, day)) {
    const ask = () => form.change({ dateSource: 'unknown' });
    return (
      <Notice
        tint="yellow"
        icon="calendar-outline"
        action={{ label: 'Change the date', onPress: ask }}
      >
        {`This is dated ${dateWords.fullDate(day)}, long before this journal begins.`}
      </Notice>
    );
  }

  if (suggested.id === chapter.id) return null;
  const move = () => form.change(chooseChapter(values, journal.chapters, null));
  return (
    <Notice
      tint="yellow"
      icon="book-outline"
      action={{ label: `Move it to ${suggested.label}`, onPress: move }}
    >
      {`${dateWords.fullDate(day)} belongs in ${suggested.label}. This memory is in ${chapter.label}.`}
    </Notice>
  );
}
