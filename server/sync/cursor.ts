import { isUuid } from '@plumlet/core/records/fields';

import type { Queryable } from '../database/transactions';
import { Refusal } from '../http/refusals';

export interface Cursor {
  /** Revisions from one epoch mean nothing in another. */
  epoch: string;
  /** The last revision that a phone has of each space, by the id of the user's membership of it. */
  revisions: Map<string, number>;
}

const POSITION = /^([0-9a-f-]{36})\.(\d{1,15})$/;

const notACursor = () =>
  new Refusal(400, 'invalid', 'since must be the cursor of an earlier pull.');

export const writeCursor = ({ epoch, revisions }: Cursor) =>
  [epoch, ...[...revisions].map((position) => position.join('.'))].join('_');

/** Null for a phone's first pull. */
export function readCursor(text: string): Cursor | null {
  if (text === '' || text === '0') return null;
  const [epoch = '', ...positions] = text.split('_');
  if (!isUuid(epoch)) throw notACursor();

  const revisions = new Map<string, number>();
  for (const position of positions) {
    const [, membershipId, revision] = POSITION.exec(position) ?? [];
    if (!membershipId) throw notACursor();
    revisions.set(membershipId, Number(revision));
  }
  return { epoch, revisions };
}

/** A phone's edits must wait until it has sent again the versions that they were made from. */
export async function refuseCursorFromBeforeRestore(database: Queryable, text: string) {
  const cursor = readCursor(text);
  if (!cursor) return;
  const { rowCount } = await database.query('SELECT FROM epoch WHERE id = $1', [cursor.epoch]);
  if (!rowCount) throw new Refusal(409, 'pull_first', 'The server was restored. Pull, then push.');
}

export async function wasRestored(database: Queryable): Promise<boolean> {
  return (await database.query('SELECT FROM epoch WHERE is_restored')).rowCount === 1;
}
