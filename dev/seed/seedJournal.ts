import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { instantAt, plusDays, today, type Day } from '@plumlet/core/calendar/days';
import { chapterDetailsId } from '@plumlet/core/records/ids';
import type { Memory, Photo, Recording } from '@plumlet/core/records/memory';

import type { Account } from '../../src/services/session/account';
import type { DemoMemory } from './demoMemory';
import { BIRTH_STORY, EARLY_MONTHS, LATER_MONTHS } from './firstYearMemories';
import musicBox from './musicBox.json';
import { drawClip } from './pictures/drawClip';
import { drawPicture, type Picture } from './pictures/drawPicture';
import { WAITING_MEMORIES } from './waitingMemories';

export interface Writers {
  owner: Account;
  partner?: Account;
  /** For drawings on their way into a phone. */
  folder: string;
}

/** What a family would have written by today, on the way to `dueDate`. */
export const seedPregnancy = (writers: Writers, dueDate: Day) =>
  writeAll(writers, dueDate, WAITING_MEMORIES);

export async function seedFirstYear(writers: Writers, birthDate: Day) {
  const { owner, folder } = writers;
  await writeAll(writers, birthDate, [...WAITING_MEMORIES, ...EARLY_MONTHS, ...LATER_MONTHS]);

  const photos = await addPictures(owner, [['withSam']], folder);
  const story = {
    bornAt: instantAt(birthDate, '04:12'),
    placeType: 'hospital',
    weightG: 3450,
    lengthCm: 51,
    text: BIRTH_STORY,
    photos,
    mediaIds: photos.map(({ id }) => id),
  };
  const opening = 'Tiny vests, cold tea, and three people learning each other by heart.';
  await owner.records.save(
    { kind: 'birthStory', id: 'birthStory', data: story },
    {
      kind: 'pregnancy',
      id: randomUUID(),
      data: { dueDate: plusDays(birthDate, 3), endedOn: null },
    },
    { kind: 'chapterDetails', id: chapterDetailsId('month-1'), data: { opening } },
  );
}

export async function writeAll(
  { owner, partner = owner, folder }: Writers,
  dayZero: Day,
  memories: DemoMemory[],
) {
  for (const memory of memories) {
    const { day, time = '11:20', byPartner, addedLines, pictures = [], clip, ...fields } = memory;
    const date = plusDays(dayZero, day);
    if (date > today()) continue;
    const author = byPartner ? partner : owner;
    const photos = await addPictures(author, pictures, folder);
    if (clip) photos.push(await author.media.addPhoto(await drawClip(clip, folder)));
    const recording = fields.type === 'voice' ? await addMusicBox(author, folder) : undefined;
    const data: Memory = {
      type: 'photo',
      title: '',
      text: '',
      chapterId: null,
      private: false,
      special: false,
      ...fields,
      occurredAt: instantAt(date, time),
      photos,
      recording,
      mediaIds: (recording ? [recording] : photos).map(({ id }) => id),
    };
    const memoryId = randomUUID();
    await author.records.save({ kind: 'memory', id: memoryId, data });

    const other = byPartner ? owner : partner;
    if (!addedLines || other === author) continue;
    const lines = { memoryId, text: addedLines, writtenAt: instantAt(date, '21:30') };
    await other.records.save({ kind: 'addedLines', id: randomUUID(), data: lines });
  }
}

function addPictures({ media }: Account, pictures: Picture[], folder: string): Promise<Photo[]> {
  return Promise.all(
    pictures.map(async (picture) => {
      const [, , caption] = picture;
      return { ...(await media.addPhoto(await drawPicture(picture, folder))), caption };
    }),
  );
}

/** A short tune of our own, synthesised from sine waves. */
async function addMusicBox({ media }: Account, folder: string): Promise<Recording> {
  const take = path.join(folder, `${randomUUID()}.m4a`);
  await copyFile(path.join(__dirname, 'musicBox.m4a'), take);
  return { ...musicBox, id: await media.addRecording(take) };
}
