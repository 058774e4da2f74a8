import { PRESS_FILES } from '@plumlet/core/api/book';
import type { FastifyReply } from 'fastify';

import type { FileStore } from '../files/FileStore';
import { pressFileKey } from '../files/keys';
import { notFound } from '../http/refusals';
import { sendFile } from '../http/sendFile';
import type { BuildKey } from './builds/buildRows';

/** Streams `interior.pdf` or `cover.pdf` from a finished build. */
export function sendPressFile(
  reply: FastifyReply,
  files: FileStore,
  build: BuildKey,
  name: string,
) {
  const file = PRESS_FILES.find((each) => name === `${each}.pdf`);
  if (!file) throw notFound();
  return sendFile(reply, files, pressFileKey(build, file), 'application/pdf');
}
