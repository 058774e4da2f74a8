import type { Day } from '../calendar/days';
import { chaptersOf, isEndedOrBetween } from '../family/chapters';
import type { Journal, JournalChapter } from '../family/journals';
import { fold } from './fold';

export interface SearchableChapter {
  journal: Journal;
  chapter: JournalChapter;
  /** Folded. */
  searchText: string;
}

/** Every journal's chapters, the newest first. */
export const searchableChapters = (journals: Journal[], today: Day): SearchableChapter[] =>
  journals.flatMap((journal) => chaptersIn(journal, today)).reverse();

function chaptersIn(journal: Journal, today: Day) {
  const originals = chaptersOf(journal.dates, journal.id);
  return journal.chapters.map((chapter) => {
    const isRenamed = chapter.title !== originals.find(({ id }) => id === chapter.id)?.title;
    // Our own words mustn't bring up a chapter that hasn't begun, or a loss.
    const countsTitle = isRenamed || (chapter.from <= today && !isEndedOrBetween(chapter));
    const strays = (chapter.strayWords ?? []).map(({ text }) => text);
    const words = [countsTitle ? chapter.title : '', chapter.opening ?? '', ...strays];
    return { journal, chapter, searchText: fold(words.join('\n')) };
  });
}
