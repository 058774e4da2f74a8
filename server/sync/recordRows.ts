import type { PulledChange } from '@plumlet/core/api/sync';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';
import type { SpaceIds } from '../family/spaces';
import { listFiles } from '../media/fileRows';

export interface RecordRow extends PulledChange {
  kind: Kind;
  /** Who wrote this version. The author is who wrote the first. */
  editorId: string | null;
  editId: string | null;
  /** A tombstone that a record left behind when it moved to another space. */
  withdrawn: boolean;
  /** Digests of the latest versions, to tell a repeated push from a new edit. */
  recentVersions: string[];
  /** The stamp of the newest version from before the last restore that this one is or came from. */
  inheritedAt: string | null;
}

const asStamp = (sql: string) =>
  `to_char(${sql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const INHERITED_AT =
  'CASE WHEN epoch_id = (SELECT id FROM epoch) THEN inherited_at ELSE updated_at END';

export const PULLED_COLUMNS = `
  id, kind, space_type AS space, author_id AS "authorId", data,
  ${asStamp('updated_at')} AS "updatedAt"`;

export const ROW_COLUMNS = `${PULLED_COLUMNS},
  editor_id AS "editorId", edit_id AS "editId", withdrawn, recent_versions AS "recentVersions",
  ${asStamp(INHERITED_AT)} AS "inheritedAt"`;

export function asPulled(row: PulledChange): PulledChange {
  const { kind, id, space, authorId, updatedAt, data } = row;
  return { kind, id, space, authorId, updatedAt, data };
}

export async function selectRows(transaction: Transaction, condition: string, values: unknown[]) {
  const query = `SELECT ${ROW_COLUMNS} FROM records WHERE ${condition}`;
  return (await transaction.query<RecordRow>(query, values)).rows;
}

export function readRows(transaction: Transaction, { personal, shared }: SpaceIds, ids: string[]) {
  return selectRows(transaction, 'space_id = ANY($1) AND id = ANY($2)', [[personal, shared], ids]);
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
    withdrawn, recent_versions, inherited_at, epoch_id
  )
  SELECT space.id, space.type, previous_revision + row_number() OVER (), incoming.*,
    (SELECT id FROM epoch)
  FROM space, jsonb_to_recordset($2) AS incoming (
    id text, kind text, "authorId" uuid, "editorId" uuid, "updatedAt" timestamptz, data jsonb,
    "editId" uuid, withdrawn boolean, "recentVersions" text[], "inheritedAt" timestamptz
  )
  ON CONFLICT (space_id, id) DO UPDATE SET
    revision = excluded.revision, author_id = excluded.author_id, editor_id = excluded.editor_id,
    updated_at = excluded.updated_at, data = excluded.data, edit_id = excluded.edit_id,
    withdrawn = excluded.withdrawn, recent_versions = excluded.recent_versions,
    inherited_at = excluded.inherited_at, epoch_id = excluded.epoch_id`;
