import { randomUUID } from 'node:crypto';

import { journalsOf } from '../../family/journals';
import { FIRST_CHILD_ID } from '../../records/ids';

const shared = (kind, id, data) => ({ kind, id, data, space: 'shared', authorId: null });

/** A journal for each birth: a child's fields, with any `twins` and `pregnancy`. */
export const journalsFor = (...births) =>
  journalsOf(
    births.flatMap(({ twins = [], pregnancy, ...child }, index) => {
      const journalId = index === 0 ? FIRST_CHILD_ID : randomUUID();
      return [
        shared('child', journalId, child),
        ...twins.map((twin) => shared('child', randomUUID(), { ...twin, journalId, position: 1 })),
        ...(pregnancy ? [shared('pregnancy', randomUUID(), { ...pregnancy, journalId })] : []),
      ];
    }),
  );
