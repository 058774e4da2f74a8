import type { Journal } from '@plumlet/core/family/journals';
import { pregnancyWeek } from '@plumlet/core/family/pregnancyWeek';
import { currentPregnancy, isResting } from '@plumlet/core/family/stage';
import { useNavigation } from '@react-navigation/native';

import { TileGroup } from '../../components/Tile';
import { TintedButton } from '../../components/TintedButton';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';

/** Before this week, the contraction timer waits in the Log tab. */
const FIRST_WEEK_WITH_TIMER = 36;

const TOOLS = {
  Cycle: { label: 'Cycle', icon: 'calendar-outline', tint: 'pink' },
  KickCounter: { label: 'Kicks', icon: 'footsteps-outline', tint: 'pink' },
  Weight: { label: 'Weight', icon: 'scale-outline', tint: 'teal' },
  PregnancyWeek: { label: 'Week', icon: 'leaf-outline', tint: 'teal' },
  ContractionTimer: { label: 'Time contractions', icon: 'timer-outline', tint: 'violet' },
} as const;

type Tool = keyof typeof TOOLS;

export const useStageTools = () => toolsFor(useJournal(), useFamily());

/** One tap to each log of the months before a birth. */
export function StageTools() {
  const navigation = useNavigation();
  const tools = useStageTools();
  if (tools.length === 0) return null;
  return (
    <TileGroup>
      {tools.map((tool) => (
        <TintedButton key={tool} {...TOOLS[tool]} onPress={() => navigation.navigate(tool)} />
      ))}
    </TileGroup>
  );
}

function toolsFor(
  { stage, dates }: Journal,
  { showsCycleAndWeight, today }: ReturnType<typeof useFamily>,
): Tool[] {
  if (stage === 'baby' || isResting(dates)) return [];
  const pregnancy = currentPregnancy(dates);
  if (!pregnancy) return showsCycleAndWeight ? ['Cycle'] : [];

  const everyday: Tool[] = ['KickCounter', showsCycleAndWeight ? 'Weight' : 'PregnancyWeek'];
  const isNear = pregnancyWeek(pregnancy.dueDate, today) >= FIRST_WEEK_WITH_TIMER;
  return isNear ? [...everyday, 'ContractionTimer'] : everyday;
}
