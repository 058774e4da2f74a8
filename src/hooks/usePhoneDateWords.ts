import { dateOrderIn } from '@plumlet/core/calendar/dateStyle';
import { dateWordsFor } from '@plumlet/core/calendar/wording';
import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

const isUsually24Hour = (languageTag: string) =>
  !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

/** Dates and times as the phone's region and clock write them, whatever its language. */
export function usePhoneDateWords() {
  const [{ regionCode, languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const dateOrder = dateOrderIn(regionCode);
  const clock = (uses24hourClock ?? isUsually24Hour(languageTag)) ? '24h' : '12h';
  return useMemo(() => dateWordsFor({ dateOrder, clock }), [dateOrder, clock]);
}
