import { instantAt, plusDays, plusMonths, today, type Day } from '@plumlet/core/calendar/days';
import { daysToImport } from '@plumlet/core/cycle/healthReadings';
import { cycleDayId } from '@plumlet/core/records/ids';
import type { CycleDay } from '@plumlet/core/records/personal';

import type { HealthAccess, HealthSource } from '../device/health/HealthSource';
import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';

const MONTHS_IN_FIRST_IMPORT = 24;
/** People fill in earlier days, so each import reads again from before the last one. */
const DAYS_READ_AGAIN = 90;

/** Present while the import is switched on for this phone. */
export const healthImport = new PhoneValue<{ lastImportedOn: Day }>('healthImport');

/** Asks for access, and with it imports and switches on. */
export async function startHealthImport(
  account: Account,
  health: HealthSource,
): Promise<HealthAccess> {
  const access = await health.requestAccess();
  if (access === 'granted')
    await importSince(account, health, plusMonths(today(), -MONTHS_IN_FIRST_IMPORT));
  return access;
}

/** Imports what is new, or switches off if access was taken away. */
export async function refreshHealthImport(
  account: Account,
  health: HealthSource,
): Promise<HealthAccess | 'off'> {
  const state = await healthImport.read(account.database);
  if (!state) return 'off';

  const access = await health.checkAccess();
  if (access === 'granted') {
    await importSince(account, health, plusDays(state.lastImportedOn, -DAYS_READ_AGAIN));
  } else {
    await stopHealthImport(account);
  }
  return access;
}

/** Days that were imported stay. */
export async function stopHealthImport({ database }: Account): Promise<'off'> {
  await database.write((transaction) => healthImport.clear(transaction));
  return 'off';
}

async function importSince({ database, records }: Account, health: HealthSource, since: Day) {
  const until = today();
  const readings = (await health.read(new Date(instantAt(since, '00:00')))).filter(
    ({ date }) => since <= date && date <= until,
  );

  await database.write(async (transaction) => {
    const stored = await readStoredDays(transaction, since, until);
    for (const data of daysToImport(readings, stored)) {
      await records.saveIn(transaction, { kind: 'cycleDay', id: cycleDayId(data.date), data });
    }
    await healthImport.write(transaction, { lastImportedOn: until });
  });
}

/** Goes by id, since a deleted day has no date of its own left. */
async function readStoredDays(database: Queryable, from: Day, to: Day) {
  const rows = await database.query<{ date: Day; data: string | null }>(
    'SELECT substr(id, -10) AS date, data FROM records WHERE id BETWEEN ? AND ?',
    [cycleDayId(from), cycleDayId(to)],
  );
  return new Map(
    rows.map(({ date, data }) => [date, data ? (JSON.parse(data) as CycleDay) : null]),
  );
}
