import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';

import type { BuildRequest } from '@plumlet/core/api/book';
import type { NeededFile } from '@plumlet/core/book/neededFiles';
import type { Volume } from '@plumlet/core/book/types';
import pLimit from 'p-limit';

import type { Dependencies } from '../../dependencies';
import { familyOf } from '../../family/families';
import { TIMEOUTS } from '../../http/connections';
import { Refusal } from '../../http/refusals';
import { takeTurns } from '../../jobs/takeTurns';
import type { HeldMemory } from '../lapses';
import { bytesOfBookInput } from '../readBookInput';

/** Three children's memories of four years take 18 MB. */
const MAX_INPUT_BYTES = 50 * 1024 * 1024;
const MAX_HEAP_MEGABYTES = 1024;

/** With the format of the app that previewed the pages. */
export type VolumeRequest = BuildRequest & { format: number };

export interface LayoutTask {
  databaseUrl: string;
  userId: string;
  request: VolumeRequest;
}

export interface PreviewedVolume {
  volume: Volume;
  /** What the server must have before it can make the volume's PDFs. */
  fileIds: string[];
  /** Those that have a code printed beside them. */
  recordings: NeededFile[];
  heldMemories: HeldMemory[];
}

export type LayoutReply = { previewed: PreviewedVolume | null } | { failure: string };

const inFamilysTurn = takeTurns();
const threeAtATime = pLimit(3);

const tooLongForBook = () =>
  new Refusal(
    413,
    'too_large',
    'This journal is longer than we can make into books. An export still holds all of it.',
  );

/** The volume that the phone showed, or null if the journal now gives other pages. */
export async function previewedVolume(
  { pool, settings: { databaseUrl } }: Dependencies,
  userId: string,
  request: VolumeRequest,
): Promise<PreviewedVolume | null> {
  if ((await bytesOfBookInput(pool, userId)) > MAX_INPUT_BYTES) throw tooLongForBook();
  const family = await familyOf(pool, userId);
  return inFamilysTurn(family?.id ?? userId, () =>
    threeAtATime(() => layOutInProcess({ databaseUrl, userId, request })),
  );
}

/**
 * Three years of memories take seconds to lay out, and a few bytes can make many pages. In a process
 * of its own, the work holds up no other request, and can't take the server's memory.
 */
async function layOutInProcess(task: LayoutTask) {
  const child = fork(path.join(__dirname, 'layoutProcess.ts'), {
    execArgv: [
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      '--require',
      require.resolve('tsx/cjs'),
    ],
    // By then the request has been cut off.
    timeout: TIMEOUTS.connectionTimeout,
    // What Node prints as it crashes can quote a journal.
    stdio: 'ignore',
  });
  const closed = Promise.allSettled([once(child, 'close')]);
  const replies = on(child, 'message', { close: ['disconnect'] });
  // A task that can't be delivered shows as the channel closing.
  child.send(task, () => undefined);
  for await (const [reply] of replies as AsyncIterable<[LayoutReply]>) {
    if ('failure' in reply) throw new Error(reply.failure);
    return reply.previewed;
  }

  await closed;
  const ranOutOfMemory = child.signalCode === 'SIGABRT';
  throw ranOutOfMemory ? tooLongForBook() : new Error('The layout stopped unexpectedly');
}
