import type { Day } from '../calendar/days';
import { listText } from '../calendar/wording';
import type { Child } from '../records/family';
import { birthStoryId, FIRST_CHILD_ID } from '../records/ids';

/** The form checks this. The server doesn't, since both parents may add children while apart. */
export const MAX_CHILDREN = 20;

export interface FamilyChild {
  id: string;
  /** Its own id, then those of removed children whose entries moved to it. */
  ids: string[];
  journalId: string;
  /** Empty until the parents give one. */
  name: string;
  birthDate: Day | null;
  restingSince: Day | null;
  position: number;
}

/** The children that haven't been removed. There is always one, since the first needs no record. */
export function childrenOf(records: { id: string; data: Child }[]): FamilyChild[] {
  const all = new Map<string, Child>([[FIRST_CHILD_ID, {}]]);
  for (const { id, data } of records) all.set(id, data);
  const ids = [...all.keys()].sort();

  return ids
    .filter((id) => successorOf(id, all) === id)
    .map((id) => {
      const {
        journalId = id,
        name = '',
        position = 0,
        birthDate = null,
        restingSince = null,
      } = all.get(id) ?? {};
      const movedIds = ids.filter((other) => other !== id && successorOf(other, all) === id);
      return { id, ids: [id, ...movedIds], journalId, name, birthDate, restingSince, position };
    })
    .sort((a, b) => a.position - b.position);
}

/** Follows removals to the child that has this one's entries now. */
function successorOf(id: string, all: Map<string, Child>, passed: string[] = []): string {
  const movedTo = all.get(id)?.movedTo;
  if (!movedTo) return id;
  if (!passed.includes(id))
    return successorOf(all.has(movedTo) ? movedTo : FIRST_CHILD_ID, all, [...passed, id]);
  // Each parent removed the other's copy of one child, so one of the copies has to stay.
  return passed.slice(passed.indexOf(id)).sort()[0] ?? id;
}

/** "Ada", "Ada and Ben" or "Ada, Ben and Cleo". Empty if none has a name. */
export function namesOf(children: Pick<FamilyChild, 'name'>[]): string {
  return listText(children.map(({ name }) => name).filter(Boolean));
}

/** A child's birth story, then any that came from a child who was removed. */
export const storiesOf = <Story extends { id: string }>({ ids }: FamilyChild, stories: Story[]) =>
  ids.flatMap((childId) => stories.filter(({ id }) => id === birthStoryId(childId)));
