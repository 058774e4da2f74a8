import { hash, randomBytes } from 'node:crypto';

import type { PressItem, PressVolume, PrintedFile } from '@plumlet/core/api/bookPages';

import type { Transaction } from '../../database/transactions';
import type { Settings } from '../../settings';

const TOKEN_BYTES = 18;

export const hashOf = (token: string) => hash('sha256', token);

/**
 * The acting user's token for each recording or clip, by its file's id. Their books all print the
 * same one, unless a restore brought it back as a hash alone.
 */
export async function linksTo(
  transaction: Transaction,
  familyId: string,
  files: PrintedFile[],
): Promise<Map<string, string>> {
  const tokens = new Map<string, string>();
  for (const file of files) tokens.set(file.fileId, await tokenFor(transaction, familyId, file));
  return tokens;
}

async function tokenFor(transaction: Transaction, familyId: string, file: PrintedFile) {
  const { memoryId, fileId } = file;
  const { rows } = await transaction.query<{ token: string }>(
    `SELECT token FROM listening_links
     WHERE user_id = acting_user() AND memory_id = $1 AND file_id = $2 AND token IS NOT NULL
     ORDER BY created_at DESC`,
    [memoryId, fileId],
  );
  if (rows[0]) return rows[0].token;

  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await transaction.query(
    `INSERT INTO listening_links (token, token_hash, user_id, family_id, memory_id, file_id)
     VALUES ($1, $2, acting_user(), $3, $4, $5)`,
    [token, hashOf(token), familyId, memoryId, fileId],
  );
  return token;
}

/** The same pages, with each code leading to its voice note or clip. */
export function withLinks(
  volume: PressVolume,
  tokens: Map<string, string>,
  settings: Settings,
): PressVolume {
  function linked(item: PressItem): PressItem {
    const token = item.kind === 'code' && tokens.get(item.fileId);
    if (!token) return item;
    return { ...item, url: `${settings.publicUrl}/listen/${token}` };
  }
  const pages = volume.pages.map((page) => ({ ...page, items: page.items.map(linked) }));
  return { ...volume, pages };
}
