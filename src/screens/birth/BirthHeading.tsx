import type { FamilyChild } from '@plumlet/core/family/children';
import type { Journal } from '@plumlet/core/family/journals';

import { ScreenHeading } from '../../components/ScreenHeading';

/** Twins' forms follow one another, so each says which it is. */
export function BirthHeading({ child, journal }: { child: FamilyChild; journal: Journal }) {
  const babies = journal.children.filter(({ restingSince }) => !restingSince);
  const number = babies.indexOf(child) + 1;
  return (
    <ScreenHeading
      eyebrow={babies.length > 1 ? `Baby ${number} of ${babies.length}` : 'Baby is here'}
      title={number > 1 ? 'And welcome to you' : 'Welcome, little one'}
    >
      {number < babies.length
        ? 'The day is enough for now. Save, and the next baby’s story follows.'
        : 'The day is enough for now. The rest can wait until you have a hand free.'}
    </ScreenHeading>
  );
}
