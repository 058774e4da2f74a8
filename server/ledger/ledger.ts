import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Parting } from '@plumlet/core/api/family';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';
import type { FollowUp, Operation, Storage } from '../jobs/followUps';
import { publishFolder, withScratchFolder } from '../media/storage';

/** A record that left the family's space, by turning private or being deleted. */
export interface Withdrawal {
  kind: Kind;
  id: string;
  updatedAt: string;
}

/** A change in who may see what, which a restore must not undo. It names things by id alone. */
export type LedgerEvent =
  | { type: 'started' | 'joined'; userId: string; familyId: string }
  | { type: 'parted'; userId: string; familyId: string; parting: Parting }
  | { type: 'withdrew'; userId: string; familyId: string; records: Withdrawal[] }
  | { type: 'deletedAccount'; userId: string }
  | { type: 'changedPassword'; userId: string }
  | { type: 'switchedLink'; linkId: string; isOn: boolean };

export interface LedgerEntry {
  /** Sorts by when it happened. */
  name: string;
  event: LedgerEvent;
}

const EVENT_FILE = 'event.json';

/** The ledger lives outside the database, so that it outlasts one that is put back in time. */
export const ledgerFolder = (mediaDir: string) => path.join(mediaDir, 'ledger');

/** The entry reaches the disk only after the commit: replaying what never happened would lose data. */
export async function addToLedger({ transaction, followWith }: Operation, event: LedgerEvent) {
  const { rows } = await transaction.query<{ name: string }>(
    `INSERT INTO ledger VALUES (
       to_char(clock_timestamp() AT TIME ZONE 'UTC', 'YYYYMMDD-HH24MISS-US-') || gen_random_uuid()
     ) RETURNING name`,
  );
  for (const { name } of rows) await followWith(writeLedgerEntry, { name, event });
}

export const writeLedgerEntry: FollowUp<LedgerEntry> = {
  name: 'writeLedgerEntry',
  run: ({ name, event }, { settings: { mediaDir } }) =>
    withScratchFolder(mediaDir, async (scratch) => {
      await writeFile(path.join(scratch, EVENT_FILE), JSON.stringify(event));
      await publishFolder(scratch, path.join(ledgerFolder(mediaDir), name));
    }),
};

/** The entries on disk that this database has never seen, oldest first. */
export async function* entriesToReplay({ pool, settings }: Storage): AsyncGenerator<LedgerEntry> {
  const folder = ledgerFolder(settings.mediaDir);
  const { rows } = await pool.query<{ name: string }>(
    'SELECT unnest($1::text[]) AS name EXCEPT SELECT name FROM ledger',
    [(await readdir(folder)).filter((name) => !name.startsWith('.'))],
  );
  for (const name of rows.map((row) => row.name).sort()) {
    const text = await readFile(path.join(folder, name, EVENT_FILE), 'utf8');
    yield { name, event: JSON.parse(text) as LedgerEvent };
  }
}

export async function markReplayed(transaction: Transaction, name: string) {
  await transaction.query('INSERT INTO ledger VALUES ($1)', [name]);
}
