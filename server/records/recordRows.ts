import type { PulledChange } from '@plumlet/core/api/sync';

import type { Transaction } from '../database/transactions';
import type { SpaceIds } from './spaces';
import { listFiles } from './fileRows';
import type { RecordRow } from './RecordRow';

const PAGE_BYTES = 4 * 1024 * 1024;

const asStamp = (sql: string) =>
  `to_char(${sql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const IS_OF_THIS_EPOCH = 'epoch_id IS NOT DISTINCT FROM (SELECT id FROM epoch)';
const RESTORED_VERSION = `CASE WHEN ${IS_OF_THIS_EPOCH} THEN restored_version ELSE updated_at END`;

export const PULLED_COLUMNS = `
  id, kind, space_type AS space, author_id AS "authorId", data,
  ${asStamp('updated_at')} AS "updatedAt"`;

const ROW_COLUMNS = `${PULLED_COLUMNS},
  editor_id AS "editorId", edit_id AS "editId", withdrawn, field_edits AS "fieldEdits", history,
  NOT ${IS_OF_THIS_EPOCH} AS "isFromBeforeRestore", ${asStamp(RESTORED_VERSION)} AS "restoredVersion"`;

export function asPulled(row: PulledChange): PulledChange {
  const { kind, id, space, authorId, updatedAt, data } = row;
  return { kind, id, space, authorId, updatedAt, data };
}

export async function selectRows(transaction: Transaction, condition: string, values: unknown[]) {
  const query = `SELECT ${ROW_COLUMNS} FROM records WHERE ${condition}`;
  return (await transaction.query<RecordRow>(query, values)).rows;
}

/** `selectRows` a few megabytes at a time, for a condition that can match a whole journal. */
export async function* selectPages(transaction: Transaction, condition: string, values: unknown[]) {
  const { rows: pages } = await transaction.query<{ ids: string[] }>(
    `SELECT array_agg(id) AS ids FROM (
       SELECT id, sum(stored_bytes) OVER (ORDER BY id) AS bytes_so_far FROM records WHERE ${condition}
     ) AS counted GROUP BY bytes_so_far / ${PAGE_BYTES}`,
    values,
  );
  const isInPage = `(${condition}) AND id = ANY($${values.length + 1})`;
  for (const { ids } of pages) yield selectRows(transaction, isInPage, [...values, ids]);
}

// One lookup for each id. With `= ANY`, PostgreSQL reads all of a space that it believes is small.
const ROWS_BY_ID = `
  SELECT found.* FROM unnest($1::uuid[]) AS wanted_space, unnest($2::text[]) AS wanted_id, LATERAL (
    SELECT ${ROW_COLUMNS} FROM records WHERE space_id = wanted_space AND id = wanted_id LIMIT 1
  ) AS found`;

export async function readRows(transaction: Transaction, spaces: SpaceIds, ids: string[]) {
  const values = [[spaces.personal, spaces.shared], [...new Set(ids)]];
  return (await transaction.query<RecordRow>(ROWS_BY_ID, values)).rows;
}

/** Stores rows under new revisions. The spaces must be locked, and no row may be given twice. */
export async function writeRows(transaction: Transaction, spaces: SpaceIds, rows: RecordRow[]) {
  for (const space of ['personal', 'shared'] as const) {
    const spaceId = spaces[space];
    const rowsInSpace = rows.filter((row) => row.space === space);
    if (rowsInSpace.length === 0) continue;
    if (!spaceId) throw new Error('A shared record needs a family');
    await transaction.query(UPSERT, [spaceId, JSON.stringify(rowsInSpace), rowsInSpace.length]);
    await listFiles(transaction, spaceId, rowsInSpace);
  }
}

const UPSERT = `
  WITH space AS (
    UPDATE spaces SET revision = revision + $3 WHERE id = $1
    RETURNING id, type, revision - $3 AS previous_revision
  )
  INSERT INTO records (
    space_id, space_type, revision, id, kind, author_id, editor_id, updated_at, data, edit_id,
    withdrawn, field_edits, history, restored_version, sync_id, epoch_id
  )
  SELECT space.id, space.type, previous_revision + row_number() OVER (), incoming.id, kind,
    "authorId", "editorId", "updatedAt", data, "editId", withdrawn, "fieldEdits", history,
    "restoredVersion", "syncId", CASE WHEN NOT "isFromBeforeRestore" THEN (SELECT id FROM epoch) END
  FROM space, jsonb_to_recordset($2) AS incoming (
    id text, kind text, "authorId" uuid, "editorId" uuid, "updatedAt" timestamptz, data jsonb,
    "editId" uuid, withdrawn boolean, "fieldEdits" jsonb, history jsonb,
    "restoredVersion" timestamptz, "syncId" uuid, "isFromBeforeRestore" boolean
  )
  ON CONFLICT (space_id, id) DO UPDATE SET
    revision = excluded.revision, author_id = excluded.author_id, editor_id = excluded.editor_id,
    updated_at = excluded.updated_at, data = excluded.data, edit_id = excluded.edit_id,
    withdrawn = excluded.withdrawn, field_edits = excluded.field_edits, history = excluded.history,
    restored_version = excluded.restored_version, sync_id = excluded.sync_id,
    epoch_id = excluded.epoch_id`;
