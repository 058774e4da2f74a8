import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOn, chooseChapter } from '@plumlet/core/family/chapters';
import { View } from 'react-native';

import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryForm } from './useMemoryForm';

/** The suggested chapter first, then the others that have begun, newest first. */
export function ChapterSheet({ form, onClose }: { form: MemoryForm; onClose: () => void }) {
  const { today } = useFamily();
  const { chapters } = form.journal;
  const suggested = chapterOn(chapters, dayOf(form.values.occurredAt));
  const others = chapters.filter(({ id, from }) => id !== suggested.id && from <= today).reverse();

  function choose(id: string) {
    form.change(chooseChapter(form.values, chapters, id === suggested.id ? null : id));
    onClose();
  }

  return (
    <Sheet title="Chapter" onClose={onClose}>
      <View role="radiogroup" aria-label="Chapter">
        {[suggested, ...others].map(({ id, label, title }) => (
          <RadioRow
            key={id}
            title={label}
            detail={id === suggested.id ? `${title} · Suggested by the date` : title}
            isChosen={id === form.chapter.id}
            onPress={() => choose(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
