import { fingerprintOf } from '@plumlet/core/book/fingerprint';
import { layoutBook } from '@plumlet/core/book/layoutBook';
import { codedFiles, neededFiles } from '@plumlet/core/book/neededFiles';
import { Pool } from 'pg';

import { memoriesHeldBy } from '../lapses';
import { readBookInput } from '../readBookInput';
import type { LayoutReply, LayoutTask, PreviewedVolume } from './previewedVolume';

// The process that `previewedVolume` starts. It answers one task and exits.

async function layOut(task: LayoutTask): Promise<PreviewedVolume | null> {
  const { databaseUrl, userId, request } = task;
  const pool = new Pool({ connectionString: databaseUrl });
  const input = await readBookInput(pool, userId, request.journalId).finally(() => pool.end());

  const book = layoutBook(input);
  const volume = book.volumes[request.volume - 1];
  if (!volume || fingerprintOf(volume) !== request.fingerprint) return null;
  return {
    volume,
    fileIds: neededFiles(volume).map(({ fileId }) => fileId),
    recordings: codedFiles(volume),
    heldMemories: memoriesHeldBy(volume, input),
  };
}

const answer = (reply: LayoutReply) => process.send?.(reply);

process.once('message', (task: LayoutTask) => {
  layOut(task).then(
    (previewed) => answer({ previewed }),
    (error: Error) => answer({ failure: error.message }),
  );
});
