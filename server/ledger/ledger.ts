import type { ShopStatus } from '@plumlet/core/api/book';
import type { Parting } from '@plumlet/core/api/family';
import type { BookFormat } from '@plumlet/core/records/bookDraft';
import type { Kind } from '@plumlet/core/records/kinds';

import type { Transaction } from '../database/transactions';
import type { FileStore } from '../files/FileStore';
import { LEDGER_ROOT, ledgerKey } from '../files/keys';
import type { FollowUp, Operation, Storage } from '../jobs/followUps';

/** A record that left the family's space, by turning private or being deleted. */
export interface Withdrawal {
  kind: Kind;
  id: string;
  updatedAt: string;
}

/** Enough to recognise a printed code, and too little to play one. */
export interface LinkInLedger {
  id: string;
  tokenHash: string;
  userId: string;
  familyId: string;
  memoryId: string;
  /** The recording's file, or the clip's. */
  recordingId: string;
  isOn: boolean;
  createdAt: string;
}

/** Whether the printed codes of these voice notes and clips play. */
export interface CodeSwitch {
  familyId: string;
  fileIds: string[];
  isOn: boolean;
}

/** An order as it was placed, with the build that it holds. */
export interface OrderInLedger {
  id: string;
  userId: string;
  familyId: string;
  buildId: string;
  journalId: string;
  memoryIds: string[];
  fileIds: string[];
  volume: number;
  volumeCount: number | null;
  /** With the page count, it gives the trim and the spine. */
  format: BookFormat;
  pageCount: number;
  createdAt: string;
}

/** Enough to recognise an account's address and phones, without spelling either out. */
export interface EmailInLedger {
  userId: string;
  digest: string;
  isConfirmed: boolean;
  knownPhones: string[];
}

/** Where in a record a kept copy's words and files were. Its id is a digest of them. */
export interface CopyInLedger {
  id: string;
  keeperId: string;
  recordId: string;
  updatedAt: string;
  keys: string[];
  fileIds: string[];
}

/** A change in who may see what, which a restore must not undo. It names things by id alone. */
export type LedgerEvent =
  | { type: 'restored' | 'tookStore' }
  | { type: 'started' | 'joined'; userId: string; familyId: string }
  | { type: 'parted'; userId: string; familyId: string; parting: Parting }
  | {
      type: 'withdrew';
      userId: string;
      familyId: string;
      records: Withdrawal[];
      fileIds?: string[];
    }
  | { type: 'keptCopies'; copies: CopyInLedger[] }
  | { type: 'deletedAccount'; userId: string }
  | { type: 'changedPassword'; userId: string; knownPhones?: string[] }
  | ({ type: 'setEmail' } & EmailInLedger)
  | { type: 'placedOrder'; order: OrderInLedger }
  | { type: 'advancedOrder'; orderId: string; status: ShopStatus }
  | { type: 'discardedOrder'; orderId: string }
  | { type: 'madeLinks'; links: LinkInLedger[] }
  | ({ type: 'switchedCodes' } & CodeSwitch)
  // Only a format 1 server wrote this.
  | { type: 'switchedLink'; linkId: string; isOn: boolean };

export interface LedgerEntry {
  /** Sorts by when it happened. */
  name: string;
  event: LedgerEvent;
}

/**
 * The ledger is in the file store, so that restoring the database doesn't roll it back. An entry is
 * stored only after the commit: replaying what never happened would lose data.
 */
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
  run: ({ name, event }, { files }) =>
    files.put(ledgerKey(name), Buffer.from(JSON.stringify(event))),
};

export const hasLedger = async (files: FileStore) => (await files.list('')).includes(LEDGER_ROOT);

/** The stored entries that this database has never seen, oldest first. */
export async function* entriesToReplay({ pool, files }: Storage): AsyncGenerator<LedgerEntry> {
  const { rows } = await pool.query<{ name: string }>(
    'SELECT unnest($1::text[]) AS name EXCEPT SELECT name FROM ledger',
    [await files.list(LEDGER_ROOT)],
  );
  for (const name of rows.map((row) => row.name).sort()) {
    const json = await files.readBytes(ledgerKey(name));
    // A crash, or a copy made at that instant, can leave an entry's folder without its file.
    if (json) yield { name, event: JSON.parse(json.toString()) as LedgerEvent };
  }
}

/** Entries are stored after their commit, so only a database that has gone back can lack one. */
export const isLedgerAhead = async (storage: Storage) =>
  !(await entriesToReplay(storage).next()).done;

export async function markReplayed(transaction: Transaction, name: string) {
  await transaction.query('INSERT INTO ledger VALUES ($1)', [name]);
}
