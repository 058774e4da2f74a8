import type { Crop } from '@plumlet/core/api/bookPages';
import pLimit from 'p-limit';

import type { Queryable } from '../../database/transactions';
import { cropsFolder } from '../../files/keys';
import type { Job } from '../../jobs/job';
import { eraseFilesWithoutRows } from '../../media/eraseFilesWithoutRows';
import type { PressPool } from '../press/PressPool';
import { queueNameOf } from './buildBook';

// These join the family's queue of builds, so that no two jobs work on one crop at once.

const CROP_AHEAD = 'cropAhead';
/** About a second's work on four cores, which is the longest that a build then waits. */
const CROPS_IN_A_JOB = 48;
/** Builds have 0, and the lowest number goes first. */
const AFTER_BUILDS = 1;

const eightAtATime = pLimit(8);

const photoIdsOf = (crops: Crop[]) => [...new Set(crops.map(({ photoId }) => photoId))];

/** Makes the crops of a book that is being looked at, so that its build finds them ready. */
export async function queueCrops(database: Queryable, familyId: string, crops: Crop[]) {
  if (crops.length === 0) return;
  await clearCropsLater(database, familyId, crops);
  for (let first = 0; first < crops.length; first += CROPS_IN_A_JOB) {
    const payload = { crops: crops.slice(first, first + CROPS_IN_A_JOB) };
    await database.query(
      'SELECT graphile_worker.add_job($1, $2, queue_name => $3, priority => $4)',
      [CROP_AHEAD, payload, queueNameOf(familyId), AFTER_BUILDS],
    );
  }
}

/** Shares its runner with the builds, since it takes a press. */
export const cropAheadJob = (presses: PressPool): Job<{ crops: Crop[] }> => ({
  name: CROP_AHEAD,
  async run({ crops }, storage, { abortSignal: shutdown }) {
    // A build makes whatever is missing, so a crash or a shutdown needs no second attempt.
    await presses.crop(crops, shutdown).catch(() => {});
    // The press may have stored a crop of a photo that was deleted meanwhile.
    await eraseFilesWithoutRows(storage, photoIdsOf(crops));
  },
});

/** Crops take a sixth of the originals' room, and can be made again. */
export async function clearCropsLater(database: Queryable, familyId: string, crops: Crop[]) {
  await database.query(
    `SELECT graphile_worker.add_job($1, $2, queue_name => $3, run_at => now() + interval '7 days')`,
    [clearCrops.name, { photoIds: photoIdsOf(crops) }, queueNameOf(familyId)],
  );
}

export const clearCrops: Job<{ photoIds: string[] }> = {
  name: 'clearCrops',
  async run({ photoIds }, { files }) {
    await Promise.all(
      photoIds.map((id) => eightAtATime(() => files.removeFolder(cropsFolder(id)))),
    );
  },
};
