import type { BookDraft } from '../records/bookDraft';
import { bookPlanOf } from './bookPlan';
import { bookChaptersOf } from './contents/chapters';
import { LayoutCache } from './LayoutCache';
import { numbered } from './numbering';
import { layoutRuns, planRuns } from './runs';
import type { BookInput, Page } from './types';

/** One chapter, whole, to send to someone. It has no private memory and no code. */
export function layoutChapter(input: BookInput, chapterId: string): Page[] {
  const draft: BookDraft = {
    ...input.draft,
    format: 'hardcover',
    span: 'everything',
    chapters: input.chapters.map(({ id }) => ({ id, included: id === chapterId })),
    addedPrivateIds: [],
    voicesInPrint: false,
  };
  const alone = { ...input, draft };
  const cache = new LayoutCache();
  const { chapters, design } = bookPlanOf(alone, [...bookChaptersOf(alone, cache)], cache);
  // They are read one at a time, so none is a filler or speaks of the page opposite.
  const pages = [...layoutRuns(planRuns(chapters, cache), design, cache)]
    .flatMap((run) => run.pages)
    .filter(({ kind }) => kind !== 'filler')
    .map((page) => ({ ...page, dateOfPhoto: undefined }));
  return numbered(pages, { design, gutter: 0, plumlets: input.plumlets });
}
