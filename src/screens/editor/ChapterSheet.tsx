import { dayOf } from '@plumlet/core/calendar/days';
import { chapterOn } from '@plumlet/core/family/chapters';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryForm } from './useMemoryForm';

/** The suggested chapter first, then the others that have begun, newest first. */
export function ChapterSheet({ form, onClose }: { form: MemoryForm; onClose: () => void }) {
  const { chapters, today } = useFamily();
  const suggested = chapterOn(chapters, dayOf(form.values.occurredAt));
  const others = chapters.filter(({ id, from }) => id !== suggested.id && from <= today).reverse();

  function choose(id: string) {
    form.change({ chapterId: id === suggested.id ? null : id });
    onClose();
  }

  return (
    <Sheet title="Chapter" onClose={onClose}>
      <View role="radiogroup" aria-label="Chapter">
        {[suggested, ...others].map(({ id, label, title }) => {
          const isChosen = id === form.chapter.id;
          return (
            <Tappable
              key={id}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              onPress={() => choose(id)}
            >
              <Row
                title={label}
                detail={id === suggested.id ? `${title} · Suggested by the date` : title}
                trailing={
                  <Icon
                    name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isChosen ? 'action' : 'muted'}
                  />
                }
              />
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
}
