import type { PullQuery, PullReply } from '@plumlet/core/api/sync';
import { ALL_KINDS } from '@plumlet/core/records/kinds';

import type { Api } from '../api/client';
import type { Database, Transaction } from '../store/Database';
import { departedPartner, membership, type Membership } from '../store/membership';
import { ticksOvertakenBy, untickPulled } from '../store/privateTicks';
import type { RecordStore } from '../store/RecordStore';
import { afterPull } from '../upkeep/afterPull';
import { queueRowsAgain } from './afterRestore';
import { awaitFilesOf } from './AwaitedFiles';
import { forgetFormerFamily } from './formerFamily';
import { noteFilesToOffer } from './offerFiles';
import { pullProgress } from './pullProgress';
import { storeServerRows } from './serverRows';

/** A new phone has nothing to store until its first page comes, so that one is short. */
const FIRST_PAGE_ROWS = 1000;

interface Parts {
  database: Database;
  records: RecordStore;
  api: Api;
  newId: () => string;
}

/**
 * Fetches pages until the phone has everything. Each page commits together with its cursor. A
 * restore or a change of family starts the journal afresh, and may leave more to push.
 */
export async function pullChanges(parts: Parts, syncId: string) {
  const { database, api } = parts;
  const fetchPage = async (params: PullQuery) =>
    (await api.get<PullReply>('/sync/pull', { params })).data;

  let startedAfresh = false;
  const since = (await pullProgress.read(database))?.cursor;
  // Only the first page leaves out what was just pushed, since storing it may drop a family's rows.
  let page: PullReply | null = await fetchPage(
    since ? { since, syncId } : { limit: FIRST_PAGE_ROWS },
  );
  while (page) {
    const fetched: PullReply = page;
    // The next page travels while this one is stored.
    const [nextPage, isAfresh] = await Promise.all([
      fetched.hasMore ? fetchPage({ since: fetched.cursor }) : null,
      database.write((transaction) => storePage(transaction, fetched, parts)),
    ]);
    startedAfresh ||= isAfresh;
    page = nextPage;
  }
  return { startedAfresh };
}

async function storePage(transaction: Transaction, page: PullReply, parts: Parts) {
  const { user, family, parting, changes, cursor, hasMore, restored } = page;
  const known = await membership.read(transaction);
  const isSameFamily = known?.family?.id === family?.id;

  if (restored) await queueRowsAgain(transaction, parts.newId());
  if (isSameFamily) await noteDeparture(transaction, known, page);
  else await forgetFormerFamily(transaction, known?.family?.id ?? null, parts.newId());

  const overtakenIds = await ticksOvertakenBy(transaction, changes);
  await storeServerRows(transaction, changes);
  for (const edit of await untickPulled(transaction, changes, overtakenIds)) {
    await parts.records.saveIn(transaction, edit);
  }
  await awaitFilesOf(transaction, changes);
  await noteFilesToOffer(transaction, page.lostFileIds?.map((id) => ({ id })) ?? []);
  await pullProgress.write(transaction, { cursor, hasMore });
  const hasJournal = (isSameFamily && known?.hasJournal) || !hasMore;
  await membership.write(transaction, { user, family, parting, hasJournal });

  const startedAfresh = restored || !isSameFamily;
  if (startedAfresh) transaction.announce(...ALL_KINDS);
  if (!hasMore && (startedAfresh || changes.length > 0)) await afterPull(transaction, parts);
  return startedAfresh;
}

async function noteDeparture(
  transaction: Transaction,
  known: Membership | null,
  { family }: PullReply,
) {
  const gone = known?.family?.members.find(
    ({ id }) => !family?.members.some((each) => each.id === id),
  );
  if (gone && family)
    await departedPartner.write(transaction, { name: gone.displayName, familyId: family.id });
}
