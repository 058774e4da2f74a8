import { CLOCKS, DATE_ORDERS } from '@plumlet/core/calendar/dateStyle';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useEditBookDraft } from '../useBook';

const ORDER_OPTIONS = DATE_ORDERS.map((value) => ({
  value,
  label: dateWordsFor({ dateOrder: value }).dayAndMonth('2026-03-23'),
}));

const CLOCK_OPTIONS = CLOCKS.map((value) => ({
  value,
  label: dateWordsFor({ clock: value }).time('2026-03-23T16:00:00Z'),
}));

export function DateChoices({ draft }: { draft: BookDraft }) {
  const editBookDraft = useEditBookDraft();
  const { style } = dateWordsFor(draft);
  return (
    <Field label="Dates and times in the book">
      <SegmentedControl
        label="Dates"
        options={ORDER_OPTIONS}
        value={style.dateOrder}
        onChange={(dateOrder) => editBookDraft((latest) => ({ ...latest, dateOrder }))}
      />
      <SegmentedControl
        label="Times"
        options={CLOCK_OPTIONS}
        value={style.clock}
        onChange={(clock) => editBookDraft((latest) => ({ ...latest, clock }))}
      />
    </Field>
  );
}
