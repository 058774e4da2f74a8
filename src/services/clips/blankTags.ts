import { boxesIn, chunksOf, handlerOf, type Box, type OpenFile, type Span } from './mp4Boxes';

/** The boxes that playing needs, by where they are. A maker may put a location in any other. */
const NEEDED = {
  inFile: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  inMovie: ['mvhd', 'trak', 'mvex'],
  inTrack: ['tkhd', 'edts', 'mdia', 'tapt', 'tref'],
};
const PICTURE_AND_SOUND = ['vide', 'soun'];

const FREE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));
const ZEROS = new Uint8Array(65_536);

/**
 * Overwrites all but a clip's picture and sound, so that no copy of it says where it was taken.
 * Nothing moves, so it is quick at any size. False for a file that isn't a whole MP4 or MOV,
 * or can't be blanked.
 */
export function blankTags(file: OpenFile): boolean {
  const boxes = boxesIn(file, { start: 0, end: file.size });
  const movie = boxes.find(({ type }) => type === 'moov');
  const media = boxes.filter(({ type }) => type === 'mdat');
  if (!movie || media.length === 0) return false;

  const inMovie = boxesIn(file, movie);
  const tracks = inMovie.filter(({ type }) => type === 'trak');
  const played = tracks.filter((track) => PICTURE_AND_SOUND.includes(handlerOf(file, track) ?? ''));
  const chunks = played.map((track) => chunksOf(file, track));
  if (!chunks.every((ofTrack) => ofTrack !== null)) return false;

  // A file that is written in fragments lists its samples elsewhere, so a track of positions would stay.
  const isFragmented = inMovie.some(({ type }) => type === 'mvex');
  if (isFragmented && played.length < tracks.length) return false;
  // An iPhone leaves an earlier index, location and all, among the samples.
  if (!isFragmented) for (const box of media) zeroAround(file, box, chunks.flat());

  for (const track of tracks) {
    if (played.includes(track)) blankAllBut(file, boxesIn(file, track), NEEDED.inTrack);
    else blank(file, track);
  }
  blankAllBut(file, inMovie, NEEDED.inMovie);
  blankAllBut(file, boxes, NEEDED.inFile);
  // Some cameras append notes of their own, in no box.
  zero(file, { start: boxes.at(-1)?.end ?? file.size, end: file.size });
  return true;
}

function zeroAround(file: OpenFile, box: Box, kept: Span[]) {
  let at = box.start;
  for (const { start, end } of kept.sort((a, b) => a.start - b.start)) {
    zero(file, { start: at, end: Math.min(start, box.end) });
    at = Math.max(at, end);
  }
  zero(file, { start: at, end: box.end });
}

function blankAllBut(file: OpenFile, boxes: Box[], needed: string[]) {
  for (const box of boxes) if (!needed.includes(box.type)) blank(file, box);
}

/** Players skip a `free` box. */
function blank(file: OpenFile, box: Box) {
  file.write(box.typeAt, FREE);
  zero(file, box);
}

function zero(file: OpenFile, { start, end }: Span) {
  for (let at = start; at < end; at += ZEROS.length) file.write(at, ZEROS.slice(0, end - at));
}
