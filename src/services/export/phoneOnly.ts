import type { MediaKind } from '@plumlet/core/api/media';

import type { Account } from '../session/account';
import { DRAFT_PREFIX } from '../store/Draft';
import { readUnsent } from '../store/outbox';
import type { StoredRecord } from '../store/storedRecord';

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
  const records = await readUnsent(database);
  const drafts = await database.query<{ name: string; value: string }>(
    `SELECT name, value ->> 'values' AS value FROM phone_values WHERE name LIKE ?`,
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
      name,
      values: JSON.parse(value) as Record<string, unknown>,
    })),
    files,
  };
}
