import { withListed } from '@plumlet/core/book/draftEdits';
import { closingPageId } from '@plumlet/core/book/pages/closingPages';
import type { ClosingPage } from '@plumlet/core/book/types';
import type { BookDraft } from '@plumlet/core/records/bookDraft';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { TickMark } from '../../../components/TickMark';
import { CLOSING_PAGE_WORDS } from '../closingPages';
import { useEditBookDraft } from '../useBook';

export function ClosingChoices({ draft, pages }: { draft: BookDraft; pages: ClosingPage[] }) {
  const editBookDraft = useEditBookDraft();
  if (pages.length === 0) return null;
  return (
    <Field label="Closing pages">
      <Card padding="rows">
        {pages.map((page) => {
          const id = closingPageId(page);
          const isTicked = !draft.leftOutIds?.includes(id);
          return (
            <Tappable
              key={page}
              role="checkbox"
              aria-checked={isTicked}
              onPress={() =>
                editBookDraft((latest) => withListed(latest, 'leftOutIds', id, isTicked))
              }
            >
              <Row leading={<TickMark isTicked={isTicked} />} {...CLOSING_PAGE_WORDS[page]} />
            </Tappable>
          );
        })}
      </Card>
    </Field>
  );
}
