import type { Journal } from '@plumlet/core/family/journals';
import { pregnancyWeek } from '@plumlet/core/family/pregnancyWeek';
import { currentPregnancy, isResting } from '@plumlet/core/family/stage';
import type { MemoryType } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';

import { Tile, TileGroup, type TileProps } from '../../components/Tile';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';

/** Before this week, the contraction timer waits in the Log tab. */
const FIRST_WEEK_WITH_TIMER = 36;

type TileName = keyof ReturnType<typeof useTiles>;

export function QuickTiles() {
  const tiles = useTiles();
  return groupsFor(useJournal(), useFamily()).map((group) => (
    <TileGroup key={group[0]}>
      {group.map((name) => (
        <Tile key={name} label={name} {...tiles[name]} />
      ))}
    </TileGroup>
  ));
}

function groupsFor(
  { stage, dates }: Journal,
  { showsCycleAndWeight, today }: ReturnType<typeof useFamily>,
): TileName[][] {
  if (isResting(dates)) return [['Memory', 'Voice', 'Moment', 'Letter']];
  if (stage === 'baby') return [['Memory', 'Voice', 'Growth', 'Letter']];

  const pregnancy = currentPregnancy(dates);
  if (pregnancy) {
    const everyday: TileName[] = [
      'Memory',
      'Kicks',
      showsCycleAndWeight ? 'Weight' : 'Week',
      'Letter',
    ];
    const isNear = pregnancyWeek(pregnancy.dueDate, today) >= FIRST_WEEK_WITH_TIMER;
    return isNear ? [everyday, ['Time contractions']] : [everyday];
  }

  return [['Memory', showsCycleAndWeight ? 'Cycle' : 'Voice', 'Moment', 'Letter']];
}

type Tool = 'Cycle' | 'KickCounter' | 'Weight' | 'PregnancyWeek' | 'ContractionTimer' | 'GrowthLog';

function useTiles() {
  const navigation = useNavigation();
  const write = (type?: MemoryType) => () => navigation.navigate('MemoryEditor', { type });
  const open = (tool: Tool) => () => navigation.navigate(tool);
  return {
    Memory: { icon: 'camera-outline', color: 'lilacAccent', onPress: write() },
    Voice: { icon: 'mic-outline', color: 'pinkAccent', onPress: write('voice') },
    Moment: { icon: 'sunny-outline', color: 'yellowAccent', onPress: write('moment') },
    Letter: { icon: 'mail-outline', color: 'tealAccent', onPress: write('letter') },
    Cycle: { icon: 'calendar-outline', color: 'pinkAccent', onPress: open('Cycle') },
    Kicks: { icon: 'footsteps-outline', color: 'pinkAccent', onPress: open('KickCounter') },
    Weight: { icon: 'scale-outline', color: 'yellowAccent', onPress: open('Weight') },
    Week: { icon: 'leaf-outline', color: 'yellowAccent', onPress: open('PregnancyWeek') },
    'Time contractions': {
      icon: 'timer-outline',
      color: 'limeAccent',
      onPress: open('ContractionTimer'),
    },
    Growth: { icon: 'ruler', color: 'yellowAccent', onPress: open('GrowthLog') },
  } satisfies Record<string, Omit<TileProps, 'label'>>;
}
