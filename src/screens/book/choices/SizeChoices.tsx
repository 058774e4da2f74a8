import { sum } from '@plumlet/core/book/layout/blocks';
import { countOf } from '@plumlet/core/calendar/wording';
import { BOOK_LENGTHS, type BookDraft, type BookSpan } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { LaidOut } from '../../../services/book/OpenBook';
import { useEditBookDraft } from '../useBook';

const SPAN_NAMES: Record<BookSpan, string> = {
  everything: 'Everything',
  pregnancy: 'Pregnancy',
  firstYear: 'Year 1',
  secondYear: 'Year 2',
  thirdYear: 'Year 3',
};

const LENGTH_OPTIONS = [
  { value: null, label: 'No limit' },
  ...BOOK_LENGTHS.map((value) => ({ value, label: String(value) })),
];

export function SpanChoices({ draft, spans }: { draft: BookDraft; spans: BookSpan[] }) {
  const editBookDraft = useEditBookDraft();
  if (spans.length === 1) return null;
  return (
    <Field label="Span">
      <ChipGroup>
        {spans.map((span) => (
          <Chip
            key={span}
            label={SPAN_NAMES[span]}
            selected={span === (draft.span ?? 'everything')}
            onPress={() => editBookDraft((latest) => ({ ...latest, span }))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function LengthChoices({ draft, laidOut }: { draft: BookDraft; laidOut?: LaidOut }) {
  const editBookDraft = useEditBookDraft();
  const { length = null } = draft;
  const hint = length
    ? `Up to about ${length} pages. All words, firsts and special memories stay.`
    : 'Every photo is printed. A shorter book keeps all of the words.';
  return (
    <>
      <Field label="Length, in pages" hint={hint}>
        <SegmentedControl<number | null>
          label="Length, in pages"
          options={LENGTH_OPTIONS}
          value={length}
          onChange={(next) => editBookDraft((latest) => ({ ...latest, length: next }))}
        />
      </Field>
      {length && laidOut?.input.draft.length ? <Shortening {...laidOut} /> : null}
    </>
  );
}

/** What it took to reach the length. */
function Shortening({ book, input: { draft } }: LaidOut) {
  const navigation = useNavigation();
  const pageCount = sum(book.volumes.map(({ pages }) => pages.length));
  const leftOut = book.thinnedPhotos.length;
  return (
    <>
      {book.isOverLength && (
        <Notice tint="yellow">
          {`Your words, with the photos that always stay, need ${pageCount} pages. For about ${draft.length}, choose a shorter span or untick some chapters.`}
        </Notice>
      )}
      {leftOut > 0 && (
        <Card padding="rows">
          <Row
            icon="images-outline"
            tint="violet"
            title={`${countOf(leftOut, 'photo')} left out`}
            detail="See them by day, and put any back"
            onPress={() => navigation.navigate('BookLeftOut')}
          />
        </Card>
      )}
    </>
  );
}
