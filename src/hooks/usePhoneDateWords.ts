import { dateOrderIn } from '@plumlet/core/calendar/dateStyle';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** Dates and times as the phone's region and clock write them, whatever its language. */
export function usePhoneDateWords() {
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const dateOrder = dateOrderIn(regionCode);
  const clock = uses24hourClock === false ? '12h' : '24h';
  return useMemo(() => dateWordsFor({ dateOrder, clock }), [dateOrder, clock]);
}
