import { dayOf } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { isFirst } from '@plumlet/core/writing/firsts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import { useObservable } from '../../hooks/useObservable';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { MemoryDetails } from './MemoryDetails';
import type { MemoryForm } from './useMemoryForm';

/** One row under a letter, which opens its date, chapter and flags. */
export function LetterDetails({ form }: { form: MemoryForm }) {
  const styles = useStyles(themedStyles);
  const { today, dateWords } = useFamily();
  const [isOpen, setOpen] = useState(false);
  const isDraftKept = useObservable(form.draft.state) === 'kept';
  const { values, chapter } = form;
  const notes = [
    values.private ? 'Only you' : 'Shared',
    isFirst(values) && 'A first',
    values.special && 'Special',
    values.photos.length > 0 && countOf(values.photos.length, 'photo'),
    values.recording && 'A recording',
    isDraftKept && 'Draft kept',
  ];
  const close = () => setOpen(false);

  return (
    <View style={styles.line}>
      <Row
        icon={values.private ? 'lock-closed-outline' : 'calendar-outline'}
        tint="yellow"
        title={`${dateWords.friendlyDate(dayOf(values.occurredAt), today)} · ${chapter.label}`}
        detail={notes.filter(Boolean).join(' · ')}
        lines={1}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="About this letter" onClose={close}>
          <MemoryDetails form={form} />
          <Button label="Back to the letter" onPress={close} />
        </Sheet>
      )}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    line: {
      paddingHorizontal: space.gutter,
      paddingVertical: space.xs,
      borderTopWidth: 1,
      borderTopColor: colors.yellowBorder,
    },
  });
