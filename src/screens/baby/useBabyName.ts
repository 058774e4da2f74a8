import { babiesOf, isInCare } from '@plumlet/core/care/babies';
import { childOf } from '@plumlet/core/family/journals';

import { useFamily } from '../../contexts/FamilyContext';

/** Names the child that an entry is for, unless there is no other in care to take them for. */
export function useBabyName() {
  const { journals } = useFamily();
  return (childId?: string) => {
    const babies = babiesOf(journals).filter(isInCare);
    const { id } = childOf(journals, childId);
    return babies.length > 1 ? babies.find((baby) => baby.id === id)?.label : undefined;
  };
}
