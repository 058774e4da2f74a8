const SENTENCE = /[^.!?。！？\n]+[.!?。！？]*\s*/g;

const sentencesIn = (text: string): string[] => text.match(SENTENCE) ?? [];

/** What is left of `text` without the sentences that `earlier` had already. */
export function sentencesAddedTo(earlier: string, text: string): string {
  const known = new Set(sentencesIn(earlier).map((sentence) => sentence.trim()));
  return text.replace(SENTENCE, (sentence) => (known.has(sentence.trim()) ? '' : sentence)).trim();
}

export const keepsSentenceOf = (earlier: string, text: string) =>
  sentencesAddedTo(earlier, text) !== text.trim();
