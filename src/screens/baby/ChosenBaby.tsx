import { babiesOf, isInCare, type Baby } from '@plumlet/core/care/babies';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useJournal } from '../../contexts/JournalContext';
import { BabyChoice } from './BabyChoice';

export interface BabyLogProps {
  baby: Baby;
  /** Among twins, the control that switches to another's log. */
  choice: ReactNode;
}

interface Props {
  initialId?: string;
  children: (props: BabyLogProps) => ReactNode;
}

/** Holds whose log a screen shows. A twin who rests is shown only when chosen. */
export function ChosenBaby({ initialId, children }: Props) {
  const babies = babiesOf([useJournal()]);
  const [chosenId, choose] = useState(initialId);
  const baby = babies.find(({ id }) => id === chosenId) ?? babies.find(isInCare) ?? babies[0];

  // The other parent may take a birth back while its log is open.
  if (!baby) {
    return (
      <Screen bar={<TopBar title="" />}>
        <EmptyState icon="leaf-outline" message="This log begins with the birth." />
      </Screen>
    );
  }
  const choice = babies.length > 1 && (
    <BabyChoice babies={babies} value={baby.id} onChange={choose} />
  );
  return children({ baby, choice });
}
