import type { ErrorReply } from '@plumlet/core/api/account';
import { REPLY_HEADER } from '@plumlet/core/api/replies';
import type { AxiosError, AxiosResponse } from 'axios';

/**
 * Only `refused` and `tooLarge` are verdicts on what was sent. The rest are worth another try.
 * `intercepted` is any answer that isn't the server's own.
 */
export type FailureKind =
  'unreachable' | 'intercepted' | 'unavailable' | 'signedOut' | 'outdated' | 'tooLarge' | 'refused';

interface Details {
  code?: string;
  status?: number;
  retryAfterMs?: number;
}

/** Every failed call rejects with one of these. Its message is fit to show to a parent. */
export class ApiFailure extends Error {
  readonly code?: string;
  readonly status?: number;
  readonly retryAfterMs: number;

  constructor(
    readonly kind: FailureKind,
    message: string,
    { code, status, retryAfterMs = 0 }: Details = {},
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export const failedAs = (error: unknown, ...kinds: FailureKind[]): boolean =>
  error instanceof ApiFailure && kinds.includes(error.kind);

export const failedWith = (error: unknown, code: string): boolean =>
  error instanceof ApiFailure && error.code === code;

/** The reply's Retry-After, or 0. */
export const retryAfterMsOf = (error: unknown): number =>
  error instanceof ApiFailure ? error.retryAfterMs : 0;

export const isFromServer = ({ headers }: AxiosResponse) => Boolean(headers[REPLY_HEADER]);

export function toApiFailure({ response }: AxiosError<Partial<ErrorReply> | null>): ApiFailure {
  if (!response) {
    return new ApiFailure(
      'unreachable',
      'We can’t reach Plumlet. Check your connection and try again.',
    );
  }
  const { status, data, headers } = response;
  if (!isFromServer(response)) return intercepted(status);
  return new ApiFailure(kindOf(status), data?.message ?? NOT_ANSWERING, {
    code: data?.code,
    status,
    retryAfterMs: Number(headers['retry-after'] ?? 0) * 1000,
  });
}

const NOT_ANSWERING = 'Plumlet isn’t answering just now. Please try again in a moment.';

export const intercepted = (status: number) =>
  new ApiFailure('intercepted', interceptedText(status), { status });

function interceptedText(status: number): string {
  if (status >= 500) return NOT_ANSWERING;
  if (status === 413) return 'Something between this phone and Plumlet won’t pass on this much.';
  return 'Something else answered in Plumlet’s place. If this Wi-Fi has a sign-in page, open that first.';
}

function kindOf(status: number): FailureKind {
  if (status === 401) return 'signedOut';
  if (status === 413) return 'tooLarge';
  if (status === 426) return 'outdated';
  return status >= 500 || status === 408 || status === 429 ? 'unavailable' : 'refused';
}
