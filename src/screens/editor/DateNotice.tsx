import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOn, chooseChapter } from '@plumlet/core/family/chapters';

import { Notice } from '../../components/Notice';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryForm } from './useMemoryForm';

/** Points out a new date that lies outside the chosen chapter. */
export function DateNotice({ form }: { form: MemoryForm }) {
  const { dateWords } = useFamily();
  const { journal, chapter, values } = form;
  if (values.dateSource === 'unknown' || values.occurredAt === form.saved?.occurredAt) return null;
  const day = dayOf(values.occurredAt);
  const suggested = chapterOn(journal.chapters, day);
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
