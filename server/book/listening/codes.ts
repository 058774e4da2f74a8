import type { PrintedCode } from '@plumlet/core/api/book';
import { birthStoryAsMemory, type BirthStory } from '@plumlet/core/records/family';
import { photosOf, recordingOf, type Memory } from '@plumlet/core/records/memory';
import type { Pool } from 'pg';

import { asUser, OWN_SPACES, type Transaction } from '../../database/transactions';
import { hashOf } from './links';
import { IS_ON } from './switches';

interface LinkRow {
  fileId: string;
  fileKind: PrintedCode['kind'];
  createdAt: string;
  isOn: boolean;
  recordKind: 'memory' | 'birthStory';
  data: Memory | BirthStory;
}

/** SQL: the links whose record is still shared. Its words are left out, since nothing shows them. */
const SHARED_LINKS = `
  SELECT file_id AS "fileId", files.kind AS "fileKind", links.created_at AS "createdAt",
    ${IS_ON} AS "isOn", records.kind AS "recordKind", data || '{"text": ""}' AS data
  FROM listening_links AS links
  JOIN records ON (records.space_id, records.id) = (family_id, memory_id)
    AND records.kind IN ('memory', 'birthStory') AND data IS NOT NULL
  JOIN files ON files.id = file_id AND files.kind IN ('audio', 'video')`;

const memoryOf = ({ recordKind, data }: LinkRow) =>
  recordKind === 'memory' ? (data as Memory) : birthStoryAsMemory(data as BirthStory);

/** Null once the memory no longer holds the file that was printed. */
function codeOf(row: LinkRow): PrintedCode | null {
  const { fileId: id, fileKind: kind, createdAt, isOn } = row;
  const memory = memoryOf(row);
  const still = photosOf(memory).find(({ clip }) => clip?.id === id);
  const file = kind === 'video' ? still?.clip : recordingOf(memory);
  if (file?.id !== id || !memory.mediaIds.includes(still?.id ?? id)) return null;

  const { title, occurredAt } = memory;
  const stillId = still?.id ?? null;
  return { id, kind, durationMs: file.durationMs, stillId, title, occurredAt, createdAt, isOn };
}

/** One for each voice note or clip that either parent has printed, in the journal's order. */
export async function familyCodes(transaction: Transaction): Promise<PrintedCode[]> {
  const { rows } = await transaction.query<LinkRow>(
    `${SHARED_LINKS} WHERE family_id = ANY(${OWN_SPACES}) ORDER BY links.created_at, file_id`,
  );
  const codes = new Map<string, PrintedCode>();
  for (const code of rows.map(codeOf)) if (code && !codes.has(code.id)) codes.set(code.id, code);
  return [...codes.values()].sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
}

export interface Playing {
  code: PrintedCode;
  memory: Memory;
  makerId: string;
}

/** What a link plays now. It is read with the rights of the user who made the link. */
export async function playingAt(pool: Pool, token: string): Promise<Playing | null> {
  const tokenHash = hashOf(token);
  const makers = await pool.query<{ id: string }>(
    'SELECT user_id AS id FROM listening_links WHERE token_hash = $1',
    [tokenHash],
  );
  const makerId = makers.rows[0]?.id;
  if (!makerId) return null;

  const { rows } = await asUser(pool, makerId, (transaction) =>
    transaction.query<LinkRow>(`${SHARED_LINKS} WHERE token_hash = $1`, [tokenHash]),
  );
  const [row] = rows;
  const code = row && codeOf(row);
  return row && code?.isOn ? { code, memory: memoryOf(row), makerId } : null;
}
