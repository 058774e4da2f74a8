import { today } from '@plumlet/core/calendar/days';
import { mediaPath } from '@plumlet/core/export/names';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { MediaFolder } from '../device/mediaFolder';
import type { Append, Packing } from '../device/packing';
import { fileNameOf } from '../media/MediaLibrary';
import type { PhoneOnly } from './phoneOnly';

// The library writes no zip64, so each zip stays well under 4 GB.
const PART_BYTES = 2_000_000_000;
// A clip is never in memory whole.
const PIECE_BYTES = 1_000_000;

interface ZipEntry {
  name: string;
  bytes: number;
  /** The piece that begins there, which is empty past the end. */
  read: (start: number) => Promise<Uint8Array>;
}

interface Dependencies {
  packing: Packing;
  folder: MediaFolder;
  signal: AbortSignal;
}

/** Zips what exists only on this phone. There is no zip when there is nothing. */
export async function packPhoneOnly(phoneOnly: PhoneOnly, dependencies: Dependencies) {
  const { records, drafts, files } = phoneOnly;
  if (records.length + drafts.length + files.length === 0) return [];

  const zips: { name: string; uri: string }[] = [];
  for (const [index, part] of inParts(await entriesOf(phoneOnly, dependencies)).entries()) {
    const name = `plumlet-${today()}-this-phone${index > 0 ? `-${index + 1}` : ''}.zip`;
    const uri = await dependencies.packing.write(name, (append) =>
      writeZip(part, append, dependencies.signal),
    );
    zips.push({ name, uri });
  }
  return zips;
}

async function entriesOf(
  phoneOnly: PhoneOnly,
  { packing, folder }: Dependencies,
): Promise<ZipEntry[]> {
  const media: ZipEntry[] = [];
  const listed = [];
  for (const file of phoneOnly.files) {
    const uri = await folder.uriOf(fileNameOf(file.id, file.kind));
    if (uri) {
      const read = (start: number) => packing.read(uri, start, PIECE_BYTES);
      media.push({ name: mediaPath(file), bytes: file.bytes, read });
    }
    listed.push({ ...file, path: uri && mediaPath(file) });
  }
  return [
    textEntry('read-me.txt', readMe(phoneOnly)),
    textEntry('data/unsent.json', JSON.stringify(phoneOnly.records, null, 2)),
    textEntry('data/drafts.json', JSON.stringify(phoneOnly.drafts, null, 2)),
    textEntry('data/media.json', JSON.stringify(listed, null, 2)),
    ...media,
  ];
}

const textEntry = (name: string, text: string): ZipEntry => ({
  name,
  bytes: text.length,
  read: async (start) => strToU8(start === 0 ? text : ''),
});

const INTRODUCTION =
  'These were only on your phone when you exported. Your words are below, photos, clips and ' +
  'recordings are in the media folder, and the data folder has every entry as JSON.';

/** A parent's own words, readable without opening any JSON. */
function readMe({ records, drafts }: PhoneOnly): string {
  const written: Record<string, unknown>[] = [
    ...records.map(({ data }) => data),
    ...drafts.map(({ values }) => values),
  ];
  const passages = written.map(({ title, greeting, text, signOff }) =>
    [title, greeting, text, signOff]
      .filter((words) => words && typeof words === 'string')
      .join('\n\n'),
  );
  return [INTRODUCTION, ...passages.filter(Boolean)].join('\n\n* * *\n\n');
}

function inParts(entries: ZipEntry[]): ZipEntry[][] {
  const parts: ZipEntry[][] = [];
  let bytesBefore = 0;
  for (const entry of entries) {
    (parts[Math.floor(bytesBefore / PART_BYTES)] ??= []).push(entry);
    bytesBefore += entry.bytes;
  }
  return parts;
}

async function writeZip(entries: ZipEntry[], append: Append, signal: AbortSignal) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });
  for (const { name, read } of entries) {
    const file = new ZipPassThrough(name);
    zip.add(file);
    for (let start = 0, isLast = false; !isLast;) {
      if (signal.aborted) throw new Error('The export was cancelled');
      const piece = await read(start);
      start += piece.length;
      isLast = piece.length === 0;
      file.push(piece, isLast);
    }
  }
  zip.end();
}
