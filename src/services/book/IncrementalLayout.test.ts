import { withListed } from '@plumlet/core/book/draftEdits';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { aBookMemory, aJournal, anyJournal } from '@plumlet/core/book/test/journals';
import { SEEDED } from '@plumlet/core/test/builders';
import fc from 'fast-check';

import { IncrementalLayout } from './IncrementalLayout';

it('gives the pages of a fresh layout, whatever it laid out before', async () => {
  const property = fc.asyncProperty(anyJournal, async ({ input: journal }) => {
    const incrementalLayout = new IncrementalLayout();
    const drafts = [
      journal.draft,
      withListed(journal.draft, 'leftOutIds', journal.memories[0]?.id, true),
      { ...journal.draft, theme: 'plum' },
    ];

    for (const input of drafts.map((draft) => ({ ...journal, draft }))) {
      expect(JSON.stringify(await incrementalLayout.layOut(input))).toBe(
        JSON.stringify(layoutBook(input)),
      );
    }
  });

  await fc.assert(property, { ...SEEDED, numRuns: 10 });
});

it('gives up a layout that is cancelled', async () => {
  const cancellation = new AbortController();
  const laying = new IncrementalLayout().layOut(aJournal([aBookMemory()]), cancellation.signal);

  cancellation.abort();

  expect(await laying).toBeNull();
});
