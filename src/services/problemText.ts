import { ValidationError } from 'yup';

import { ApiFailure } from './api/ApiFailure';
import { isPhoneFull, isStorageError } from './device/storageErrors';

/** Thrown with a message that is written for a parent to read. */
export class Problem extends Error {}

const UNKNOWN_CAUSE = 'That didn’t work, and nothing was lost. Please try again.';

/** What to tell a parent when something that they asked for failed. */
export function problemText(error: unknown, ifUnknown = UNKNOWN_CAUSE): string {
  const isForParents =
    error instanceof Problem || error instanceof ApiFailure || error instanceof ValidationError;
  if (isForParents) return error.message;
  if (isPhoneFull(error)) {
    return 'This phone is full. Nothing was lost. Make some room, then try again.';
  }
  if (isStorageError(error)) {
    return 'This phone can’t store anything just now, and may be full. Nothing was lost.';
  }
  console.warn(error);
  return ifUnknown;
}
