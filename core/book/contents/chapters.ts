import { dayOf } from '../../calendar/days';
import { dateWordsFor } from '../../calendar/wording';
import { chosenCover } from '../../family/chapterCover';
import { chapterDates, chapterOn, chaptersOf } from '../../family/chapters';
import { LayoutCache } from '../LayoutCache';
import { oneLine, tidyText } from '../text/lines';
import type { BookInput } from '../types';
import type { BookChapter } from './BookChapter';
import { choicesAbout, withChoices } from './choices';
import { entriesOf, photosIn } from './entries';
import { sortMemories } from './memories';
import { withBirthdays, withBirthFirst } from './occasions';
import { chaptersInBook, type SpannedChapter } from './spans';

export const sortedMemoriesOf = (input: BookInput, cache: LayoutCache) =>
  cache.get(`memories ${cache.versionOf(input)}`, () => sortMemories(input));

/** Decides what of a chapter is in the book. Later steps print only its `entries`. */
function bookChapterOf(chapter: SpannedChapter, input: BookInput, cache: LayoutCache): BookChapter {
  const { byChapter, haveBothWritten } = sortedMemoriesOf(input, cache);
  const dateWords = dateWordsFor(input.draft);
  const version = cache.versionOf(input);
  const entriesKey = JSON.stringify([version, chapter.id, chapter.isFirstDayOnly, dateWords.style]);
  const { allEntries, ids } = cache.get(entriesKey, () => {
    const memories = (byChapter.get(chapter.id) ?? []).filter(
      ({ data }) => !chapter.isFirstDayOnly || dayOf(data.occurredAt) === chapter.from,
    );
    const all = entriesOf(memories, chapter, input, { dateWords, namesWriters: haveBothWritten });
    return { allEntries: all, ids: new Set([...all, ...photosIn(all)].map(({ id }) => id)) };
  });

  const choices = choicesAbout(ids, input.draft);
  const key = entriesKey + JSON.stringify([choices, chapter.opening]);
  return cache.get(key, () => {
    const entries = withBirthdays(withChoices(allEntries, choices), input);
    const coverPhoto = chosenCover(input.chapters, chapter, photosIn(entries)) ?? null;
    const chosen: BookChapter = {
      ...chapter,
      key,
      // A parent's title can come out empty here, as the placeholder that dictation leaves does.
      title: oneLine(chapter.title) || chapterOn(chaptersOf(input.dates), chapter.from).title,
      dates: chapterDates(chapter, dateWords),
      opening: tidyText(chapter.opening ?? ''),
      coverPhoto,
      entries,
      allEntries,
      keptPhotoIds: new Set([...choices.keptPhotoIds, coverPhoto?.id ?? '']),
    };
    return withBirthFirst(chosen, input, dateWords);
  });
}

/** The ticked chapters that have anything in the journal. Each is worked out as it is asked for. */
export function* bookChaptersOf(
  input: BookInput,
  cache = new LayoutCache(),
): Generator<BookChapter> {
  const { byChapter } = sortedMemoriesOf(input, cache);
  for (const chapter of chaptersInBook(input.chapters, input.draft)) {
    if (byChapter.has(chapter.id) || chapter.opening) yield bookChapterOf(chapter, input, cache);
  }
}

export const isPrinted = ({ entries, opening }: BookChapter) =>
  entries.length > 0 || opening !== '';
