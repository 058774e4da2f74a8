import type { Instant } from '../calendar/days';
import type { CareEntry } from '../records/logs';
import type { CareTopic } from './timers';

interface Effect {
  /** The topic whose running timers end. */
  stops?: CareTopic;
  adds?: Pick<CareEntry, 'kind' | 'feedType' | 'diaper'>;
}

const EFFECTS = {
  left: { stops: 'feed', adds: { kind: 'feed', feedType: 'breastL' } },
  right: { stops: 'feed', adds: { kind: 'feed', feedType: 'breastR' } },
  bottle: { adds: { kind: 'feed', feedType: 'bottle' } },
  solids: { adds: { kind: 'feed', feedType: 'solids' } },
  wet: { adds: { kind: 'diaper', diaper: 'wet' } },
  dirty: { adds: { kind: 'diaper', diaper: 'dirty' } },
  both: { adds: { kind: 'diaper', diaper: 'both' } },
  sleep: { stops: 'sleep', adds: { kind: 'sleep' } },
  nap: { stops: 'sleep', adds: { kind: 'nap' } },
  stopFeed: { stops: 'feed' },
  stopSleep: { stops: 'sleep' },
} satisfies Record<string, Effect>;

/** What one tap, or one sentence to the voice assistant, can do. */
export type CareAction = keyof typeof EFFECTS;

export const CARE_ACTIONS = Object.keys(EFFECTS) as CareAction[];

export interface CareRequest {
  childId: string;
  action: CareAction;
  at: Instant;
  ml?: number | null;
}

const effectOf = (action: CareAction): Effect => EFFECTS[action];

export const topicStoppedBy = (action: CareAction) => effectOf(action).stops;

export const kindAddedBy = (action: CareAction) => effectOf(action).adds;

export function entryAddedBy({ childId, action, at, ml = null }: CareRequest): CareEntry | null {
  const adds = kindAddedBy(action);
  if (!adds) return null;
  return {
    childId,
    feedType: null,
    diaper: null,
    ...adds,
    start: at,
    end: null,
    ml: action === 'bottle' ? ml : null,
    note: '',
    private: false,
  };
}
