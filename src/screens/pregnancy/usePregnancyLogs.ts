import { useNavigation } from '@react-navigation/native';

import type { RowProps } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useHasEntries } from './useLog';

const ROWS = {
  KickCounter: {
    title: 'Kick counter',
    detail: 'A tap for each movement',
    icon: 'footsteps-outline',
    tint: 'pink',
  },
  Weight: { title: 'Weight', detail: 'Only you see this', icon: 'scale-outline', tint: 'yellow' },
  ContractionTimer: {
    title: 'Contraction timer',
    detail: 'With a circle to breathe by',
    icon: 'stopwatch-outline',
    tint: 'violet',
  },
} satisfies Record<string, RowProps>;

/** A row for each pregnancy log that this parent may open. */
export function usePregnancyLogs(): { row: RowProps; hasEntries: boolean }[] {
  const navigation = useNavigation();
  const { showsCycleAndWeight } = useFamily();
  const { stage } = useJournal();
  const kicks = useHasEntries('kickSession');
  const weight = useHasEntries('weightEntry');
  const contraction = useHasEntries('contraction');

  const log = (route: keyof typeof ROWS, hasEntries: boolean) => ({
    hasEntries,
    row: {
      ...ROWS[route],
      detail: stage === 'pregnant' ? ROWS[route].detail : undefined,
      onPress: () => navigation.navigate(route),
    },
  });
  return [
    log('KickCounter', kicks),
    ...(showsCycleAndWeight ? [log('Weight', weight)] : []),
    log('ContractionTimer', contraction),
  ];
}
