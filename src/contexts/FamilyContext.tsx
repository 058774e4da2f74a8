import type { Day } from '@plumlet/core/calendar/days';
import type { DateWords } from '@plumlet/core/calendar/wording';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';

import { usePhoneDateWords } from '../hooks/usePhoneDateWords';
import { useToday } from '../hooks/useToday';
import type { FamilyProfile } from '../services/journal/familyProfile';
import { useRequiredContext } from './useRequiredContext';

interface FamilyToday extends FamilyProfile {
  today: Day;
  /** The user's choice, or else what the phone's region uses. */
  units: UnitSystem;
  dateWords: DateWords;
}

const FamilyContext = createContext<FamilyToday | null>(null);

export const useFamily = () => useRequiredContext(FamilyContext);

export function FamilyProvider({
  profile,
  children,
}: {
  profile: FamilyProfile;
  children: ReactNode;
}) {
  const today = useToday();
  const dateWords = usePhoneDateWords();
  const [locale] = useLocales();
  const units =
    profile.settings.units ?? (locale.measurementSystem === 'us' ? 'imperial' : 'metric');
  const value = useMemo(
    () => ({ ...profile, today, units, dateWords }),
    [profile, today, units, dateWords],
  );
  return <FamilyContext value={value}>{children}</FamilyContext>;
}
