import { photosOn } from '@plumlet/core/book/checkVolume';
import { layoutChapter } from '@plumlet/core/book/layoutChapter';
import type { DateStyle } from '@plumlet/core/calendar/dateStyle';
import type { Chapter } from '@plumlet/core/family/chapters';
import type { Journal } from '@plumlet/core/family/journals';

import { readChapterInput } from '../book/journal';
import { Problem } from '../problemText';
import type { Account } from '../session/account';
import { findMissingPhotos } from './photoFiles';

const MAX_PAGES = 300;

/** The pages of a chapter's PDF. `dateStyle` applies unless the parent's book has its own. */
export async function readChapterPages(
  account: Account,
  journal: Journal,
  chapter: Chapter,
  dateStyle: DateStyle,
) {
  const input = await readChapterInput(account, journal, chapter);
  function pagesWithout(photoIds: string[]) {
    const leftOutIds = [...(input.draft.leftOutIds ?? []), ...photoIds];
    const draft = { ...dateStyle, ...input.draft, leftOutIds };
    return layoutChapter({ ...input, draft }, chapter.id);
  }

  const pages = pagesWithout([]);
  if (pages.length > MAX_PAGES) {
    throw new Problem(
      `This chapter has over ${MAX_PAGES} pages, which is too many for a message. Your keepsake book’s PDF holds them all.`,
    );
  }
  const photoIds = pages.flatMap(photosOn).map(({ photoId }) => photoId);
  const missing = await findMissingPhotos(account.media, photoIds);
  return { pages: missing.ids.length > 0 ? pagesWithout(missing.ids) : pages, missing };
}
