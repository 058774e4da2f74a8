import pLimit, { type Limit } from 'p-limit';

/**
 * Lets each owner, such as a user or a family, have so many pieces of work running on this instance.
 * Their further work waits in a line of their own, so nobody else is behind it. Work is told whether
 * it is its owner's only piece.
 */
export function takeTurns(atOnce = 1) {
  const lines = new Map<string, { limit: Limit; length: number }>();

  return async function inTurn<Result>(
    ownerId: string,
    work: (isAlone: boolean) => Promise<Result>,
  ) {
    const line = lines.get(ownerId) ?? { limit: pLimit(atOnce), length: 0 };
    lines.set(ownerId, line);
    line.length += 1;
    try {
      return await line.limit(() => work(line.length === 1));
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(ownerId);
    }
  };
}
