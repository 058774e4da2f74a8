import { pipeline, Transform, type Readable } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';

import { takeTurns } from '../jobs/takeTurns';

// All of a family's exports share one line, so ten of them take no more of an instance than one.
const inFamilysTurn = takeTurns();

// Writing an export takes a connection for a second or so. Most of the pool stays free for sync.
const threeAtATime = pLimit(3);

// One download leaves gaps for other families while it waits for its client. Several would fill them.
const SHARED_BYTES_PER_MS = 50_000;

export const writeInTurn = <Result>(familyId: string, write: () => Promise<Result>) =>
  inFamilysTurn(familyId, () => threeAtATime(write));

/** Passes on one chunk in each turn, so a client that stalls holds up nobody. */
export function sendInTurns(familyId: string, zip: Readable): Readable {
  const paced = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      const pause = (isAlone: boolean) =>
        isAlone ? setImmediate() : setTimeout(chunk.length / SHARED_BYTES_PER_MS);
      void inFamilysTurn(familyId, pause).then(() => done(null, chunk));
    },
  });
  // Either stream's failure destroys the other, which is how the caller learns of it.
  return pipeline(zip, paced, () => {});
}
