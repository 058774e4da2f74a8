import path from 'node:path';

import { PRESS_FILES, type PressFile } from '@plumlet/core/api/book';
import type { FastifyReply } from 'fastify';

import { notFound } from '../http/refusals';
import { sendFile } from '../media/sendFile';

export interface BuildKey {
  id: string;
  userId: string;
}

export const booksFolder = (mediaDir: string) => path.join(mediaDir, 'books');

const folderOfBuild = (mediaDir: string, { userId, id }: BuildKey) =>
  path.join(booksFolder(mediaDir), userId, id);

/** Holds a folder for each attempt, one of which becomes the finished folder. */
export const attemptsFolder = (mediaDir: string, build: BuildKey) =>
  path.join(folderOfBuild(mediaDir, build), 'attempts');

export const finishedFolder = (mediaDir: string, build: BuildKey) =>
  path.join(folderOfBuild(mediaDir, build), 'finished');

export const pressFileIn = (folder: string, file: PressFile) => path.join(folder, `${file}.pdf`);

/** Streams `interior.pdf` or `cover.pdf` from a finished build. */
export function sendPressFile(
  reply: FastifyReply,
  mediaDir: string,
  build: BuildKey,
  name: string,
) {
  const file = PRESS_FILES.find((each) => name === `${each}.pdf`);
  if (!file) throw notFound();
  return sendFile(reply, pressFileIn(finishedFolder(mediaDir, build), file), 'application/pdf');
}
