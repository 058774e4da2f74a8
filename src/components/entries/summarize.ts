import type { TimelineEntry } from '../../services/journal/timeline';
import type { EntrySummary } from './EntrySummary';
import { summarizeMemory } from './summarizeMemory';

export function summarize(entry: TimelineEntry): EntrySummary {
  switch (entry.kind) {
    case 'memory':
      return summarizeMemory(entry);
  }
}
