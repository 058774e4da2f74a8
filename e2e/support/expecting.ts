import { plusDays, today, toInstant } from '@plumlet/core/calendar/days';

import { AppPhone, tap } from './AppPhone';
import { inUnits } from './inUnits';

export const secondsAgo = (seconds, now = Date.now()) => toInstant(new Date(now - seconds * 1000));

const metricPhone = async (garden) => inUnits(await new AppPhone().startGarden(garden));

export const tryingPhone = (lastPeriod = null) =>
  metricPhone({ stage: 'trying', date: lastPeriod });

export const pregnantPhone = (daysToGo = 100) =>
  metricPhone({ stage: 'pregnant', date: plusDays(today(), daysToGo) });

/** Launches on the Log tab, and opens one of its rows. */
export async function openFromLog(phone, row) {
  await phone.openTab('Log');
  await tap(row);
}
