import { instantAt, plusDays, today } from '@plumlet/core/calendar/days';
import { aMemory } from '@plumlet/core/test/builders';

import { endPregnancy, startPregnancy, tryAgain } from '../../src/services/pregnancy/stages';

export const daysAgo = (days, time = '12:00') => instantAt(plusDays(today(), -days), time);

/** Starts a garden whose pregnancy has a special photo and an entry in each log, from 100 days ago. */
export async function expectBean(phone) {
  await phone.startGarden({ stage: 'pregnant', date: plusDays(today(), 20), babyName: 'Bean' });
  const photo = await phone.addPhoto();
  const scan = { title: 'The scan', special: true, photos: [photo], mediaIds: [photo.id] };
  const span = { start: daysAgo(100), end: daysAgo(100, '12:01') };
  await phone.save('memory', aMemory({ ...scan, type: 'photo', occurredAt: daysAgo(100) }));
  await phone.save('kickSession', { ...span, kicks: 7 });
  await phone.save('contraction', span);
  await phone.save('weightEntry', { date: plusDays(today(), -100), kg: 68 });
  return phone;
}

export const endPregnancyOn = async (phone, day = plusDays(today(), -90)) =>
  endPregnancy(phone.account, (await phone.journal()).dates, day);

/** Today is in the next pregnancy's week 8. */
export async function expectAgain(phone) {
  const journal = await phone.journal();
  await tryAgain(phone.account, journal, journal.dates.pregnancies[0]);
  await startPregnancy(phone.account, journal, plusDays(today(), 228));
}
