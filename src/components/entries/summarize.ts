import type { DateWords } from '@plumlet/core/calendar/wording';
import type { UnitSystem } from '@plumlet/core/records/personal';

import type { TimelineKind } from '../../services/journal/timeline';
import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';
import { summarizeBirthStory } from './summarizeBirthStory';
import { summarizeCare } from './summarizeCare';
import { summarizeContraction } from './summarizeContraction';
import { summarizeGrowth } from './summarizeGrowth';
import { summarizeKickSession } from './summarizeKickSession';
import { summarizeMemory } from './summarizeMemory';

type Summarizers = {
  [K in TimelineKind]: (
    entry: StoredRecord<K>,
    units: UnitSystem,
    dateWords: DateWords,
  ) => EntrySummary;
};

const SUMMARIZERS: Summarizers = {
  memory: (entry, _units, dateWords) => summarizeMemory(entry, dateWords),
  birthStory: summarizeBirthStory,
  kickSession: summarizeKickSession,
  contraction: summarizeContraction,
  careEntry: summarizeCare,
  growthEntry: summarizeGrowth,
};

export function summarize<K extends TimelineKind>(
  entry: StoredRecord<K>,
  { units, dateWords }: { units: UnitSystem; dateWords: DateWords },
) {
  return SUMMARIZERS[entry.kind](entry, units, dateWords);
}
