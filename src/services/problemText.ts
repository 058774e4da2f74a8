import { ValidationError } from 'yup';

import { ApiFailure } from './api/ApiFailure';

/** Thrown with a message that is written for a parent to read. */
export class Problem extends Error {}

/** What to tell a parent when something that they asked for failed. */
export function problemText(error: unknown): string {
  const isForParents =
    error instanceof Problem || error instanceof ApiFailure || error instanceof ValidationError;
  if (isForParents) return error.message;
  console.warn(error);
  return 'That didn’t work, and nothing was lost. If your phone is full, make some room and try again.';
}
