import type { MediaKind } from '@plumlet/core/api/media';

import type { Account } from '../session/account';
import { DRAFT_PREFIX } from '../store/Draft';
import { selectRecords, type StoredRecord } from '../store/storedRecord';

export interface PhoneOnlyFile {
  id: string;
  kind: MediaKind;
  bytes: number;
  day: string | null;
  title: string | null;
}

/** What the server's export can't hold, because it has never left this phone. */
export interface PhoneOnly {
  /** Unsent or rejected. */
  records: StoredRecord[];
  drafts: { name: string; values: Record<string, unknown> }[];
  files: PhoneOnlyFile[];
}

export async function readPhoneOnly({ database }: Account): Promise<PhoneOnly> {
  const records = await selectRecords(database, 'WHERE edit_id IS NOT NULL AND data IS NOT NULL');
  const drafts = await database.query<{ name: string; value: string }>(
    'SELECT name, value FROM phone_values WHERE name LIKE ?',
    [`${DRAFT_PREFIX}%`],
  );
  const files = await database.query<PhoneOnlyFile>(
    `SELECT uploads.id, uploads.kind, bytes, substr(happened_at, 1, 10) AS day, data ->> 'title' AS title
     FROM uploads JOIN file_holders ON file_id = uploads.id LEFT JOIN records ON records.id = holder
     GROUP BY uploads.id`,
  );
  return {
    records,
    drafts: drafts.map(({ name, value }) => ({
      ...(JSON.parse(value) as PhoneOnly['drafts'][number]),
      name,
    })),
    files,
  };
}
