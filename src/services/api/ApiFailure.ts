import type { ErrorReply } from '@plumlet/core/api/account';
import type { AxiosError } from 'axios';

/** Only `refused` and `tooLarge` are verdicts on what was sent. The rest are worth another try. */
export type FailureKind =
  'unreachable' | 'unavailable' | 'signedOut' | 'outdated' | 'tooLarge' | 'refused';

/** Every failed call rejects with one of these. Its message is fit to show to a parent. */
export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export const failedAs = (error: unknown, ...kinds: FailureKind[]): boolean =>
  error instanceof ApiFailure && kinds.includes(error.kind);

export const failedWith = (error: unknown, code: string): boolean =>
  error instanceof ApiFailure && error.code === code;

export function toApiFailure({ response }: AxiosError<Partial<ErrorReply> | null>): ApiFailure {
  if (!response) {
    return new ApiFailure(
      'unreachable',
      'We can’t reach Plumlet. Check your connection and try again.',
    );
  }
  const { status, data } = response;
  const message =
    data?.message ?? 'Plumlet isn’t answering just now. Please try again in a moment.';
  return new ApiFailure(kindOf(status), message, data?.code);
}

function kindOf(status: number): FailureKind {
  if (status === 401) return 'signedOut';
  if (status === 413) return 'tooLarge';
  if (status === 426) return 'outdated';
  return status >= 500 || status === 408 || status === 429 ? 'unavailable' : 'refused';
}
