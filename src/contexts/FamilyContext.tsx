import type { Day } from '@plumlet/core/calendar/days';
import type { UnitSystem } from '@plumlet/core/records/personal';
import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';

import { useToday } from '../hooks/useToday';
import type { FamilyProfile } from '../services/journal/familyProfile';
import { useRequiredContext } from './useRequiredContext';

interface FamilyToday extends FamilyProfile {
  today: Day;
  /** The user's choice, or else what the phone's region uses. */
  units: UnitSystem;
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
  const [locale] = useLocales();
  const units =
    profile.settings.units ?? (locale.measurementSystem === 'us' ? 'imperial' : 'metric');
  const value = useMemo(() => ({ ...profile, today, units }), [profile, today, units]);
  return <FamilyContext value={value}>{children}</FamilyContext>;
}
