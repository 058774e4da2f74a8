import { babiesOf, fullBabyLabel, isInCare } from '@plumlet/core/care/babies';

import { useFamily } from '../../contexts/FamilyContext';
import { useSnackbar } from '../../contexts/SnackbarContext';

/** What a form needs to let a parent say whose its entry is. `openedId` is whose it was at first. */
export function useEntryBaby(openedId: string) {
  const { journals, dateWords } = useFamily();
  const babies = babiesOf(journals);
  const showSnackbar = useSnackbar();
  const withId = (childId: string) => babies.find(({ ids }) => ids.includes(childId));
  return {
    choices: babies.filter((baby) => isInCare(baby) || baby.id === openedId),
    birthDateOf: (childId: string) => withId(childId)?.birthDate,
    /** The log that the parent goes back to won't show another child's entry. */
    tellOfMove: (childId: string) => {
      const baby = withId(childId);
      if (baby && childId !== openedId) showSnackbar(`Saved for ${fullBabyLabel(baby, dateWords)}`);
    },
  };
}
