import { childIdsOf } from '@plumlet/core/family/journals';
import { MEMORY_TYPES } from '@plumlet/core/records/memory';

import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { MEMORY_PLURALS } from '../../components/entries/summarizeMemory';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import {
  readTypesInUse,
  STORY_TYPES,
  TIMELINE_KINDS,
  type EntryType,
} from '../../services/journal/timeline';

export interface TypeFilter {
  label: string;
  /** What a chapter is said to hold none of, where the label wouldn't do. */
  noun?: string;
  types: EntryType[];
}

const FILTERS: TypeFilter[] = [
  { label: 'Memories', types: STORY_TYPES },
  { label: 'Feeds', types: ['feed'] },
  { label: 'Sleep', noun: 'sleep entries', types: ['sleep', 'nap'] },
  { label: 'Diapers', types: ['diaper'] },
  ...MEMORY_TYPES.map((type) => ({ label: MEMORY_PLURALS[type], types: [type] })),
  { label: 'Growth', noun: 'measurements', types: ['growthEntry'] },
  { label: 'Kicks', noun: 'kick sessions', types: ['kickSession'] },
  { label: 'Contractions', types: ['contraction'] },
];

interface Props {
  chosen: TypeFilter | null;
  onChoose: (filter: TypeFilter | null) => void;
}

/** Offers only the types that this journal holds. */
export function TypeChips({ chosen, onChoose }: Props) {
  const journal = useJournal();
  const { data: inUse = [] } = useStoreQuery({
    key: ['typesInUse', childIdsOf(journal)],
    topics: TIMELINE_KINDS,
    read: ({ database }) => readTypesInUse(database, journal),
  });
  const offered = FILTERS.filter(
    (filter) => filter === chosen || filter.types.some((type) => inUse.includes(type)),
  );
  return (
    <ChipStrip>
      <Chip label="All" selected={!chosen} onPress={() => onChoose(null)} />
      {offered.map((filter) => (
        <Chip
          key={filter.label}
          label={filter.label}
          selected={filter === chosen}
          onPress={() => onChoose(filter === chosen ? null : filter)}
        />
      ))}
    </ChipStrip>
  );
}
