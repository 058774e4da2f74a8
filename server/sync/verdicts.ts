import type { PulledChange, PushResult } from '@plumlet/core/api/sync';

import { asPulled } from '../records/recordRows';

export type Rejection = Extract<PushResult, { status: 'rejected' }>;

export const appliedAsSent = (id: string): PushResult => ({ id, status: 'applied' });

/** The client takes `row` in place of what it sent. */
export const appliedAs = (row: PulledChange): PushResult => ({
  id: row.id,
  status: 'applied',
  current: asPulled(row),
});

export const stale = (row: PulledChange): PushResult => ({
  id: row.id,
  status: 'stale',
  current: asPulled(row),
});

export const rejected = (id: string, code: string, message: string): Rejection => ({
  id,
  status: 'rejected',
  code,
  message,
});
