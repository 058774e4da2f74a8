import { createHmac, timingSafeEqual } from 'node:crypto';

import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../database/transactions';
import { Refusal } from '../http/refusals';

export interface Cursor {
  /** Revisions from one epoch mean nothing in another. */
  epoch: string;
  /** The last revision that a phone has of each space, by the id of the user's membership of it. */
  revisions: Map<string, number>;
  /** The database's latest checkpoint when the cursor was written. */
  checkpointAt: number;
  /** The last of the user's notices of lost files that the phone has had. */
  lostFileNotices: number;
}

export interface SentCursor extends Cursor {
  signature?: string;
}

// A cursor of format 1 ends before the `~`.
const CURSOR = /^(.{36})((?:_.{36}\.\d{1,15}){0,2})(?:~(\d{1,15})\.(\d{1,9})\.([0-9a-f]{32}))?$/;

const notACursor = () =>
  new Refusal(400, 'invalid', 'since must be the cursor of an earlier pull.');

function textOf({ epoch, revisions, checkpointAt, lostFileNotices }: Cursor) {
  const positions = [...revisions].map((position) => position.join('.'));
  return `${[epoch, ...positions].join('_')}~${checkpointAt}.${lostFileNotices}`;
}

const signatureOf = (cursor: Cursor, key: string) =>
  createHmac('sha256', key).update(textOf(cursor)).digest('hex').slice(0, 32);

export const writeCursor = (cursor: Cursor, key: string) =>
  `${textOf(cursor)}.${signatureOf(cursor, key)}`;

export const isSigned = ({ signature, ...cursor }: SentCursor, key: string) =>
  signature !== undefined &&
  timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(cursor, key)));

/** Null for a phone's first pull. */
export function readCursor(text: string): SentCursor | null {
  if (text === '' || text === '0') return null;
  const [, epoch = '', positions = '', checkpointAt = 0, notices = 0, signature] =
    CURSOR.exec(text) ?? [];

  const revisions = new Map<string, number>();
  for (const position of positions.split('_').slice(1)) {
    const [membershipId = '', revision] = position.split('.');
    revisions.set(membershipId, Number(revision));
  }
  if (![epoch, ...revisions.keys()].every(isUuid)) throw notACursor();
  return {
    epoch,
    revisions,
    checkpointAt: Number(checkpointAt),
    lostFileNotices: Number(notices),
    signature,
  };
}

export async function wasRestored(database: Queryable): Promise<boolean> {
  return (await database.query('SELECT FROM epoch WHERE is_restored')).rowCount === 1;
}
