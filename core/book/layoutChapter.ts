import { loosePages } from './binding';
import { chapterPages } from './pages/chapterPages';
import { selectContents } from './selection';
import { THEMES } from './themes';
import type { BookInput, Page } from './types';

/** One chapter of the book, to send to someone. It has no private memory and no listening code. */
export function layoutChapter(input: BookInput, chapterId: string): Page[] {
  const draft = {
    ...input.draft,
    chapters: input.chapters.map(({ id }) => ({ id, included: id === chapterId })),
    addedPrivateIds: [],
    voicesInPrint: false,
  };
  const [chapter] = selectContents({ ...input, draft }).chapters;
  if (!chapter) return [];
  return loosePages(chapterId, chapterPages(chapter, 1, THEMES[draft.theme ?? 'garden']));
}
