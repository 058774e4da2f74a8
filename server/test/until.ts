import { setTimeout } from 'node:timers/promises';

/** Asks again and again, and resolves with the first answer that is truthy. */
export async function until(ask) {
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    await setTimeout(20, undefined, { ref: false });
  }
}
