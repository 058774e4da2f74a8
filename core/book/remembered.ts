const MOST_REMEMBERED = 20_000;

/** Works a slow answer out once, since a journal repeats its words and its days. */
export function remembered<Answer>(workOut: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined) return known;
    if (answers.size === MOST_REMEMBERED) answers.clear();
    const answer = workOut(text);
    answers.set(text, answer);
    return answer;
  };
}
