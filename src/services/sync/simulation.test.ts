import { ALL_KINDS, rulesOf } from '@plumlet/core/records/kinds';
import { filesOfPhoto, originalIdOf, photosOf } from '@plumlet/core/records/memory';

import { testServer } from '../../../server/test/testServer';
import { fileNameOf } from '../media/MediaLibrary';
import { FIELD_EDITS } from './test/fieldEdits';
import { World } from './test/World';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? ALL_KINDS.length);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const server = testServer();

async function serversRecordsFor({ caller }) {
  const { changes } = await caller.pull();
  return changes.filter(({ data }) => data).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** A recording counts as one more photo here. */
const placesIn = (data) => photosOf({ ...data, type: 'photo', recording: null });

/** An item of `photos` and its id in `mediaIds` come and go together, and a clip is there once. */
function hasSoundPhotos({ data: { mediaIds = [], photos = [], recording } }) {
  const listedIds = mediaIds.filter((id) => id !== recording?.id);
  return (
    String(listedIds) === String(photos.map(({ id }) => id)) &&
    new Set(photos.map(originalIdOf)).size === photos.length
  );
}

async function photosThatWontOpen(phone, records) {
  const { hasPartings, hasRestore, witness } = phone.world;
  // A restore loses a photo unless a phone that still lists it has it whole.
  const mayBeLost = ({ id, kind }) =>
    hasRestore && !phone.mediaFiles().includes(fileNameOf(id, kind));
  // Like a removed photo, a replaced still isn't sent, though a former family's copy may list it.
  const wasGivenUp = ({ id }) => hasPartings && witness.replacedStills.has(id);
  const ids = records
    .flatMap(({ data }) => (data.mediaIds ? placesIn(data) : []))
    .filter((photo) => witness.wanted.has(originalIdOf(photo)))
    .flatMap(filesOfPhoto)
    .filter((file) => !mayBeLost(file) && !wasGivenUp(file))
    .map(({ id }) => id);
  const replies = await Promise.all(ids.map((id) => phone.caller.get(`/media/${id}`)));
  return ids.filter((_, index) => replies[index].status !== 200);
}

function wrongFieldsOn(phone, records) {
  const { world } = phone;
  return records.flatMap((record) =>
    world.editLog.wrongFieldsOf(record, (edits) => world.editsThatCount(edits, phone, record)),
  );
}

async function expectAllIsWell(world) {
  const { phones, witness } = world;
  const everyonesRecords = [];
  for (const phone of phones) {
    const records = await phone.records();
    expect(records).toEqual(await serversRecordsFor(phone));
    expect(await photosThatWontOpen(phone, records)).toEqual([]);
    expect(records.filter((record) => !hasSoundPhotos(record))).toEqual([]);
    expect(wrongFieldsOn(phone, records)).toEqual([]);
    everyonesRecords.push(...records);
  }
  const inAuthorsReach = everyonesRecords.filter((each) => world.staysWith(each.authorId, each));
  expect(witness.missingFrom(everyonesRecords)).toEqual([]);
  expect(witness.leaks).toEqual([]);
  expect(witness.exposedAmong(inAuthorsReach)).toEqual([]);
}

it.each(ALL_KINDS)('has an edit for every field of a %s', (kind) => {
  const { fields } = rulesOf(kind).schema;

  expect(Object.keys(FIELD_EDITS[kind]).sort()).toEqual(Object.keys(fields).sort());
});

it.each(SEEDS)('leaves all phones alike, with nothing lost or leaked, on seed %i', async (seed) => {
  const world = new World(server, seed);

  const outcome = world.run().then(() => expectAllIsWell(world));

  await outcome.catch((failure) => {
    console.log([`What happened on seed ${seed}:`, ...world.story].join('\n'));
    throw failure;
  });
});
