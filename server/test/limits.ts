import { FILE_QUOTA } from '../media/admitUpload';
import { RECORD_QUOTA_BYTES } from '../sync/recordQuota';

// Each takes a server to one of its limits, which no test could reach by sending that much.

const query = (server, sql, values) => server.dependencies.pool.query(sql, values);

export const fillRecords = (server, userId, bytes = RECORD_QUOTA_BYTES) =>
  query(
    server,
    `UPDATE spaces SET stored_bytes = $2
     WHERE id IN (SELECT space_id FROM members WHERE user_id = $1) AND id <> $1`,
    [userId, bytes],
  );

/** To the byte, so that removing any file makes room. One row's size can't pass 2 GB. */
export const fillFiles = (server, userId) =>
  query(
    server,
    `INSERT INTO files (id, owner_id, bytes)
     SELECT gen_random_uuid(), $1, ($2 - used + part) / 500
     FROM generate_series(0, 499) AS part,
       (SELECT coalesce(sum(bytes), 0) AS used FROM files WHERE owner_id = $1) AS stored`,
    [userId, FILE_QUOTA.bytes],
  );

/** For everyone who has begun on this rate. */
export const leaveTries = (server, { name, tries }, left) =>
  query(server, `UPDATE rate_limits SET points = $2 WHERE key LIKE $1 || ':%'`, [
    name,
    tries - left,
  ]);
