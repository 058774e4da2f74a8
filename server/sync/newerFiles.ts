import { keyOfItem } from '@plumlet/core/merge/fields';
import { originalsIn } from '@plumlet/core/merge/losses';
import { problemWithData } from '@plumlet/core/records/anyRecord';
import { photoFields, photosOf, recordingOf, type Memory } from '@plumlet/core/records/memory';

import { versionsOf, withHistory } from '../records/history';
import type { RecordRow } from '../records/RecordRow';
import { withoutFiles } from '../records/withoutFiles';
import { hiddenFileIdsOf } from './amendChange';
import type { Batch } from './Batch';
import type { Change } from './Change';
import { keepWhatIsLeftOut } from './keptCopies';
import { fitsInRecord } from './readChange';

/**
 * Puts the files that a memory gained after the backup back into it, from the other parent's version.
 * Their phone keeps and uploads only what a shared memory lists. So if there is no room for all, it
 * is the older files that move to a private copy.
 */
export function addNewerFiles(change: Change, current: RecordRow, batch: Batch) {
  if (current.kind !== 'memory' || !current.data) return;
  const stored = current.data as Memory;
  const newer = withoutFiles(change, hiddenFileIdsOf(change, batch)) as Memory;
  const newerFiles = originalsIn('memory', newer);

  // A file that the memory once had, and lacks now, was removed by its author.
  const versions = versionsOf(current);
  const everHad = (key: string) => versions.some(({ digests }) => digests.has(key));
  const newIds = newerFiles
    .filter(({ id, key }) => !everHad(key) && !everHad(keyOfItem('photos', id)))
    .map(({ listedId }) => listedId);
  if (newIds.length === 0) return;

  const idsInBoth = originalsIn('memory', stored)
    .filter(({ id }) => newerFiles.some((file) => file.id === id))
    .map(({ listedId }) => listedId);
  const data =
    withFiles([...stored.mediaIds, ...newIds], stored, newer) ??
    withFiles([...idsInBoth, ...newIds], stored, newer);
  if (!data) return;

  keepWhatIsLeftOut(current, data, batch);
  batch.store(withHistory({ ...current, data, editId: null }, versions));
}

/** The stored memory with just these files, or null if one memory can't hold them all. */
function withFiles(mediaIds: string[], stored: Memory, newer: Memory): Memory | null {
  const isStored = (id: string) => stored.mediaIds.includes(id);
  const filesIn = <File extends { id: string }>(old: (File | null)[], added: (File | null)[]) =>
    [...old, ...added.filter((file) => file && !isStored(file.id))].filter(
      (file): file is File => file !== null && mediaIds.includes(file.id),
    );

  // A caption is words, which only the author may put in their memory.
  const uncaptioned = photosOf(newer).map(({ caption: _caption, ...photo }) => photo);
  const photos = filesIn(photosOf(stored), uncaptioned);
  const [recording, secondRecording] = filesIn([recordingOf(stored)], [recordingOf(newer)]);
  const memory = { ...stored, ...photoFields(photos), mediaIds, recording: recording ?? null };
  const fits = !secondRecording && fitsInRecord(memory) && !problemWithData('memory', memory);
  return fits ? memory : null;
}
