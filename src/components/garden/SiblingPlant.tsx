import type { Journal } from '@plumlet/core/family/journals';
import { journalLabel } from '@plumlet/core/family/labels';
import { PLOT_SHAPE, plotPicture } from '@plumlet/core/garden/drawPlant';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import type { Plot } from '@plumlet/core/garden/layout';
import { plantOn } from '@plumlet/core/garden/plantOn';
import { SCENE } from '@plumlet/core/garden/scene';
import type { ViewStyle } from 'react-native';

import { useFamily } from '../../contexts/FamilyContext';
import { useOpenJournal } from '../../contexts/JournalContext';
import { Tappable } from '../Tappable';
import { Drawing } from './Drawing';

function frameOf({ x, y, height }: Plot): ViewStyle {
  const width = height * PLOT_SHAPE;
  return {
    position: 'absolute',
    left: `${(100 * (x - width / 2)) / SCENE.width}%`,
    top: `${(100 * (y - height)) / SCENE.height}%`,
    width: `${(100 * width) / SCENE.width}%`,
    height: `${(100 * height) / SCENE.height}%`,
  };
}

/** Stands beside the open journal's plant. Tapping it opens its own journal. */
export function SiblingPlant({ journal, plot }: { journal: Journal; plot: Plot }) {
  const { journals, today } = useFamily();
  const openJournal = useOpenJournal();
  return (
    <Tappable
      aria-label={`${journalLabel(journal, journals)}: open this journal`}
      accessibilityHint={gardenOn(journal.dates, today).caption}
      onPress={() => openJournal(journal.id)}
      style={frameOf(plot)}
    >
      <Drawing xml={plotPicture(plantOn(journal, today))} />
    </Tappable>
  );
}
