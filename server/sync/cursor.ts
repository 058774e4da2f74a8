import { Refusal } from '../http/refusals';

/** The last revision that a phone has of each space, by the space's id. */
export type Cursor = Map<string, number>;

const POSITION = /^([0-9a-f-]{36})\.(\d{1,15})$/;

export const writeCursor = (cursor: Cursor) =>
  [...cursor].map(([spaceId, revision]) => `${spaceId}.${revision}`).join('_');

export function readCursor(text: string): Cursor {
  const cursor: Cursor = new Map();
  if (text === '' || text === '0') return cursor;
  for (const position of text.split('_')) {
    const [, spaceId, revision] = POSITION.exec(position) ?? [];
    if (!spaceId) throw new Refusal(400, 'invalid', 'since must be the cursor of an earlier pull.');
    cursor.set(spaceId, Number(revision));
  }
  return cursor;
}
