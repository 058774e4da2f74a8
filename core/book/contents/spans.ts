import { BIRTH, ENDED_PREGNANCY, IN_BETWEEN, RESTING } from '../../family/chapterOutlines';
import { replacedChapterIds, type Chapter } from '../../family/chapters';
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

const isUnticked = ({ chapters = [] }: BookDraft, chapterId: string) =>
  chapters.some(({ id, included }) => id === chapterId && !included);

const TOPICS_OF_LOSS = [ENDED_PREGNANCY, IN_BETWEEN, RESTING].map(({ topic }) => topic);

/** Whether words for a chapter that is gone may be printed in `home`. They have no tick of their own. */
function suitsHome(goneId: string, home: Chapter): boolean {
  // After its topic, an id says which pregnancy and which child it is of.
  const [topic = ''] = goneId.split(':');
  return !TOPICS_OF_LOSS.includes(topic) && goneId.replace(topic, home.topic) === home.id;
}

/** A chapter's opening, and then the words of those that the dates took away. */
function printedOpening(chapter: JournalChapter, chapters: Chapter[], draft: BookDraft): string {
  const { opening, isOpeningInherited, strayWords = [] } = chapter;
  const inheritsUnticked =
    isOpeningInherited && replacedChapterIds(chapters, chapter).some((id) => isUnticked(draft, id));
  const strays = strayWords
    .filter(({ chapterId }) => suitsHome(chapterId, chapter) && !isUnticked(draft, chapterId))
    .map(({ label, text }) => `Written for “${label}”\n${text}`);
  return [inheritsUnticked ? '' : opening, ...strays].filter(Boolean).join('\n\n');
}

/** The chapters of the draft's span, ticked or not. A year ends with its birthday. */
export function chaptersInSpan(chapters: JournalChapter[], draft: BookDraft): SpannedChapter[] {
  const { includes, birthdayTopic } = spanOf(draft);
  return chapters.flatMap((chapter): SpannedChapter[] => {
    if (includes(chapter))
      return [{ ...chapter, opening: printedOpening(chapter, chapters, draft) }];
    if (chapter.topic !== birthdayTopic) return [];
    return [{ ...chapter, label: 'Birthday', opening: '', to: chapter.from, isFirstDayOnly: true }];
  });
}

export const chaptersInBook = (chapters: JournalChapter[], draft: BookDraft) =>
  chaptersInSpan(chapters, draft).filter((chapter) => isChapterTicked(draft, chapter));
