import { isStorageError } from '../device/storageErrors';
import { ApiFailure, intercepted } from './ApiFailure';
import { checkServerAnswers, type Api } from './client';
import { DownloadRefused, type Download } from './downloadRequest';
import { isOfType, type FileType } from './fileTypes';

// In place of Retry-After, which a download doesn't show.
const RATE_WAIT_MS = 60_000;

/** For the phone's own downloader or player to send. */
export const signedRequest = (api: Api, route: string) => ({
  url: api.getUri({ url: route }),
  headers: { Authorization: api.defaults.headers.common.Authorization as string },
});

/**
 * Has `save` fetch a file, and rejects with the true cause if it can't. The phone's downloader
 * shows no headers, so a file counts as the server's when it begins as its type does.
 */
export async function download<Saved>(
  api: Api,
  { route, type }: { route: string; type: FileType },
  save: (from: Download) => Promise<Saved>,
): Promise<Saved> {
  try {
    return await save({
      ...signedRequest(api, route),
      checkServerAnswers: () => checkServerAnswers(api),
      check(firstBytes) {
        if (!isOfType(firstBytes, type)) throw intercepted(200);
      },
    });
  } catch (error) {
    if (error instanceof ApiFailure || isStorageError(error)) throw error;
    await checkServerAnswers(api);
    throw error instanceof DownloadRefused
      ? failureOf(error.status)
      : new ApiFailure('unavailable', 'The download broke off. Please try again.');
  }
}

function failureOf(status: number): ApiFailure {
  if (status === 404) {
    return new ApiFailure('refused', 'The server doesn’t have this file.', { code: 'not_found' });
  }
  if (status === 429) {
    const message = 'That’s a lot of tries. Please try again in a few minutes.';
    return new ApiFailure('unavailable', message, { retryAfterMs: RATE_WAIT_MS });
  }
  return status >= 500
    ? new ApiFailure('unavailable', 'Something went wrong on our side. Please try again.')
    : new ApiFailure('refused', 'The download was refused. Please try again.');
}
