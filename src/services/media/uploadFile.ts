import { BARE_FILE, type MediaKind } from '@plumlet/core/api/media';

import { Problem } from '../problemText';
import { Wait } from '../Wait';
import { fileNameOf, type MediaParts } from './MediaLibrary';

// How long an upload may make no progress. A slow link reports it in bursts, so each retry gets longer.
const FIRST_STALL_TIMEOUT_MS = 20_000;
// A clip has this from the start, since the server copies it before it replies.
const MAX_STALL_TIMEOUT_MS = 120_000;
// A timer that is later than this was asleep with the app, and the upload may have gone on.
const OVERSLEPT_MS = 2_000;

export interface MediaFile {
  id: string;
  kind: MediaKind;
}

/** An upload that hangs is given up, and rejects as `unreachable`. */
export async function uploadFile(parts: MediaParts, file: MediaFile, earlierAttempts: number) {
  const { api, folder } = parts;
  const { id, kind } = file;
  const name = fileNameOf(id, kind);
  // The phone would report this as a network error.
  if (!(await folder.uriOf(name))) throw new Problem('The file is no longer on this phone.');

  const stallTimeoutMs =
    kind === 'video'
      ? MAX_STALL_TIMEOUT_MS
      : Math.min(FIRST_STALL_TIMEOUT_MS * 2 ** earlierAttempts, MAX_STALL_TIMEOUT_MS);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer() {
    clearTimeout(timer);
    const awake = new Wait(stallTimeoutMs + OVERSLEPT_MS);
    timer = setTimeout(() => (awake.isOver ? restartTimer() : controller.abort()), stallTimeoutMs);
  }

  restartTimer();
  await api
    .post('/media', undefined, {
      params: { id, kind },
      headers: { 'Content-Type': BARE_FILE },
      adapter: (request) => folder.upload(request, name),
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimer,
    })
    .finally(() => clearTimeout(timer));
}
