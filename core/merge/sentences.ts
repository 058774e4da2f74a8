const SENTENCE = /([^.!?。！？\n]+)[.!?。！？]*\s*/g;

/** What is left of `text` without the sentences that `earlier` had already. */
export function sentencesAddedTo(earlier: string, text: string): string {
  // Most edits append, and may begin in mid-sentence.
  const rest = text.startsWith(earlier) ? text.slice(earlier.length).replace(/^[.,\s]+/, '') : text;
  const known = new Set([...earlier.matchAll(SENTENCE)].map(([, words]) => words?.trim()));
  return rest
    .replace(SENTENCE, (sentence, words: string) => (known.has(words.trim()) ? '' : sentence))
    .trim();
}

export const keepsSentenceOf = (earlier: string, text: string) =>
  earlier !== '' && sentencesAddedTo(earlier, text) !== text.trim();
