import { OWN_SPACES, type Transaction } from '../../database/transactions';
import { Refusal } from '../../http/refusals';

export const filesMissing = () =>
  new Refusal(
    409,
    'files_missing',
    'Some photos or recordings are still only on the phone that added them. Open Plumlet there, or leave them out.',
  );

/** Those that have been uploaded, and that the acting user may see. */
export async function storedFileIds(transaction: Transaction, ids: string[]) {
  const { rows } = await transaction.query<{ id: string }>(
    'SELECT id FROM files WHERE id = ANY($1) AND stored_at IS NOT NULL',
    [ids],
  );
  return new Set(rows.map(({ id }) => id));
}

export async function requireStoredFiles(transaction: Transaction, ids: string[]) {
  const stored = await storedFileIds(transaction, ids);
  if (stored.size !== new Set(ids).size) throw filesMissing();
}

/** The files that the acting user's journal lists, and that no phone has uploaded yet. */
export async function awaitedFileIds(transaction: Transaction): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT DISTINCT id FROM record_files JOIN files ON id = file_id
     WHERE space_id = ANY(${OWN_SPACES}) AND stored_at IS NULL`,
  );
  return rows.map(({ id }) => id);
}
