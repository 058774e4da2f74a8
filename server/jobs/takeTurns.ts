import pLimit, { type Limit } from 'p-limit';

interface Shares {
  /** How many pieces of work run at once for one owner, such as a user or a family. */
  each: number;
  inAll?: number;
}

/**
 * Limits how much of one kind of work this instance does at once. An owner's further work waits in
 * a line of its own, so however much one asks for, nobody else is behind it.
 */
export function takeTurns({ each, inAll = Infinity }: Shares) {
  const limitAll = pLimit(inAll);
  const lines = new Map<string, { limit: Limit; length: number }>();

  return async function inTurn<Result>(ownerId: string, work: () => Promise<Result>) {
    const line = lines.get(ownerId) ?? { limit: pLimit(each), length: 0 };
    lines.set(ownerId, line);
    line.length += 1;
    try {
      return await line.limit(() => limitAll(work));
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(ownerId);
    }
  };
}
