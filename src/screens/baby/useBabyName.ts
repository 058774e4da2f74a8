import { babiesOf, fullBabyLabel, isInCare } from '@plumlet/core/care/babies';
import { childOf } from '@plumlet/core/family/journals';

import { useFamily } from '../../contexts/FamilyContext';

/** Names the child that an entry is for, unless there is no other in care to take them for. */
export function useBabyName() {
  const { journals, dateWords } = useFamily();
  return (childId?: string) => {
    const babies = babiesOf(journals).filter(isInCare);
    const { id } = childOf(journals, childId);
    const baby = babies.find((each) => each.id === id);
    return baby && babies.length > 1 ? fullBabyLabel(baby, dateWords) : undefined;
  };
}
