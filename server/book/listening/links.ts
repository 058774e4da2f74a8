import type { DateStyle } from '@plumlet/core/calendar/dateStyle';
import type { Memory } from '@plumlet/core/records/memory';
import { hash, randomBytes } from 'node:crypto';

import type { ListeningLink } from '@plumlet/core/api/book';
import type { PressItem, PressVolume, PrintedFile } from '@plumlet/core/api/bookPages';
import { isUuid } from '@plumlet/core/records/fields';
import type { Pool } from 'pg';

import { asUser, OWN_SPACES, type Transaction } from '../../database/transactions';
import { notFound } from '../../http/refusals';
import type { Settings } from '../../settings';
import { bookDateStyle } from './bookDateStyle';

const TOKEN_BYTES = 18;

const hashOf = (token: string) => hash('sha256', token);

/** SQL: the links whose memory is still shared, and still holds the recording that was printed. */
const LIVE_LINKS = `listening_links AS links
  JOIN records ON (records.space_id, records.id) = (family_id, memory_id)
    AND data -> 'mediaIds' ? recording_id::text
  JOIN files ON files.id = recording_id AND files.kind = 'audio'`;

/**
 * The acting user's token for each recording, by its memory's id. A link that was switched off
 * stays off, and one that a restore brought back has no token, so the new book gets a new one.
 */
export async function linksTo(
  transaction: Transaction,
  familyId: string,
  recordings: PrintedFile[],
): Promise<Map<string, string>> {
  const tokens = new Map<string, string>();
  for (const recording of recordings) {
    tokens.set(recording.memoryId, await tokenFor(transaction, familyId, recording));
  }
  return tokens;
}

async function tokenFor(transaction: Transaction, familyId: string, recording: PrintedFile) {
  const { memoryId, fileId } = recording;
  const { rows } = await transaction.query<{ token: string }>(
    `SELECT token FROM listening_links
     WHERE user_id = acting_user() AND memory_id = $1 AND recording_id = $2 AND is_on
       AND token IS NOT NULL
     ORDER BY created_at DESC`,
    [memoryId, fileId],
  );
  if (rows[0]) return rows[0].token;

  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await transaction.query(
    `INSERT INTO listening_links (token, token_hash, user_id, family_id, memory_id, recording_id)
     VALUES ($1, $2, acting_user(), $3, $4, $5)`,
    [token, hashOf(token), familyId, memoryId, fileId],
  );
  return token;
}

/** The same pages, with each code leading to its voice note. */
export function withLinks(
  volume: PressVolume,
  tokens: Map<string, string>,
  settings: Settings,
): PressVolume {
  function linked(item: PressItem): PressItem {
    const token = item.kind === 'code' && tokens.get(item.memoryId);
    if (!token) return item;
    return { ...item, url: `${settings.publicUrl}/listen/${token}` };
  }
  const pages = volume.pages.map((page) => ({ ...page, items: page.items.map(linked) }));
  return { ...volume, pages };
}

/** The links that either parent made, in the journal's order. */
export async function familyLinks(transaction: Transaction): Promise<ListeningLink[]> {
  const { rows } = await transaction.query<ListeningLink>(
    `SELECT links.id, data ->> 'title' AS title, data ->> 'occurredAt' AS "occurredAt",
       created_at AS "createdAt", is_on AS "isOn"
     FROM ${LIVE_LINKS} WHERE family_id = ANY(${OWN_SPACES})
     ORDER BY data ->> 'occurredAt', created_at, links.id`,
  );
  return rows;
}

export async function switchLink(transaction: Transaction, id: string, isOn: boolean) {
  if (!isUuid(id)) throw notFound();
  const { rowCount } = await transaction.query(
    'UPDATE listening_links SET is_on = $2 WHERE id = $1',
    [id, isOn],
  );
  if (!rowCount) throw notFound();
}

export interface VoiceNote {
  recordingId: string;
  title: string;
  occurredAt: string;
  dateStyle: Partial<DateStyle>;
}

/** What a link plays now. It is read with the rights of the user who made the link. */
export async function voiceNoteAt(pool: Pool, token: string): Promise<VoiceNote | null> {
  const makers = await pool.query<{ id: string }>(
    'SELECT user_id AS id FROM listening_links WHERE token_hash = $1 AND is_on',
    [hashOf(token)],
  );
  const [maker] = makers.rows;
  if (!maker) return null;

  return asUser(pool, maker.id, async (transaction) => {
    const { rows } = await transaction.query<{ recordingId: string; data: Memory }>(
      `SELECT recording_id AS "recordingId", data FROM ${LIVE_LINKS} WHERE token_hash = $1`,
      [hashOf(token)],
    );
    if (!rows[0]) return null;
    const { recordingId, data } = rows[0];
    const dateStyle = await bookDateStyle(transaction, data);
    return { recordingId, title: data.title, occurredAt: data.occurredAt, dateStyle };
  });
}
