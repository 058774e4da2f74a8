import { CONTENT_TYPES, type MediaKind } from '@plumlet/core/api/media';

import { failedAs } from '../api/ApiFailure';
import { Problem } from '../problemText';
import { fileNameOf, type MediaParts } from './MediaLibrary';

// How long an upload may make no progress. A slow link reports it in bursts, so each retry gets longer.
const FIRST_STALL_TIMEOUT_MS = 20_000;
const MAX_STALL_TIMEOUT_MS = 120_000;
// The system keeps this one, also where Android runs no timers.
const TIMEOUT_MS = 10 * 60_000;

export interface MediaFile {
  id: string;
  kind: MediaKind;
}

/** An upload that hangs is given up, and rejects as `unreachable`. */
export async function uploadFile(parts: MediaParts, file: MediaFile, earlierAttempts: number) {
  const form = await formOf(parts, file);
  const stallTimeoutMs = Math.min(
    FIRST_STALL_TIMEOUT_MS * 2 ** earlierAttempts,
    MAX_STALL_TIMEOUT_MS,
  );
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), stallTimeoutMs);
  }

  restartTimer();
  const options = {
    timeout: TIMEOUT_MS,
    signal: controller.signal,
    onUploadProgress: restartTimer,
  };
  await parts.api.post('/media', form, options).finally(() => clearTimeout(timer));
}

async function formOf({ folder }: MediaParts, { id, kind }: MediaFile) {
  const name = fileNameOf(id, kind);
  // React Native would report this as a network error.
  if (!(await folder.uriOf(name))) throw new Problem('The file is no longer on this phone.');
  const form = new FormData();
  form.append('id', id);
  form.append('kind', kind);
  form.append('file', await folder.formPart(name, CONTENT_TYPES[kind]));
  return form;
}

export async function isOnServer({ api }: MediaParts, { id }: MediaFile): Promise<boolean> {
  try {
    await api.head(`/media/${id}`);
    return true;
  } catch (error) {
    if (failedAs(error, 'refused')) return false;
    throw error;
  }
}
