import { BIRTH, ENDED_PREGNANCY } from '../../family/chapterOutlines';
import type { Chapter } from '../../family/chapters';
import type { JournalChapter } from '../../family/journals';
import type { BookDraft, BookSpan } from '../../records/bookDraft';

interface Span {
  /** The book's title until a parent gives it one. */
  title: string;
  includes: (chapter: Chapter) => boolean;
  /** The chapter that begins with the birthday which ends this year. */
  birthdayTopic?: string;
}

export const SPANS: Record<BookSpan, Span> = {
  everything: { title: 'The story of you', includes: () => true },
  pregnancy: {
    title: 'Waiting for you',
    includes: ({ part }) => part === 'earlier' || part === 'waiting',
  },
  firstYear: {
    title: 'The first year',
    includes: ({ part, topic }) => part === 'firstYear' || topic === BIRTH.topic,
    birthdayTopic: 'quarter-1',
  },
  secondYear: {
    title: 'The second year',
    includes: ({ part }) => part === 'secondYear',
    birthdayTopic: 'quarter-5',
  },
  thirdYear: {
    title: 'The third year',
    includes: ({ part }) => part === 'thirdYear',
    birthdayTopic: 'later',
  },
};

export const spanOf = ({ span }: BookDraft) => SPANS[span ?? 'everything'];

export interface SpannedChapter extends JournalChapter {
  /** Only its first day, a birthday, is in the span. */
  isFirstDayOnly?: true;
}

export const isChapterTicked = (draft: BookDraft, chapter: Pick<Chapter, 'id' | 'topic'>) =>
  draft.chapters?.find(({ id }) => id === chapter.id)?.included ??
  chapter.topic !== ENDED_PREGNANCY.topic;

/** Words for a chapter that the dates took away follow the opening, unless that one is unticked. */
function withStrayWords(chapter: JournalChapter, draft: BookDraft): JournalChapter {
  if (!chapter.strayWords) return chapter;
  const strays = chapter.strayWords
    .filter(({ chapterId: id }) => isChapterTicked(draft, { id, topic: id.split(':')[0] ?? '' }))
    .map(({ label, text }) => `Written for “${label}”\n${text}`);
  return { ...chapter, opening: [chapter.opening, ...strays].filter(Boolean).join('\n\n') };
}

/** The chapters of the draft's span, ticked or not. A year ends with its birthday. */
export function chaptersInSpan(chapters: JournalChapter[], draft: BookDraft): SpannedChapter[] {
  const { includes, birthdayTopic } = spanOf(draft);
  return chapters.flatMap((chapter): SpannedChapter[] => {
    if (includes(chapter)) return [withStrayWords(chapter, draft)];
    if (chapter.topic !== birthdayTopic) return [];
    return [{ ...chapter, label: 'Birthday', opening: '', to: chapter.from, isFirstDayOnly: true }];
  });
}

export const chaptersInBook = (chapters: JournalChapter[], draft: BookDraft) =>
  chaptersInSpan(chapters, draft).filter((chapter) => isChapterTicked(draft, chapter));
