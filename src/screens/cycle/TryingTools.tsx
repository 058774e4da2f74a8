import { restingPregnancy } from '@plumlet/core/family/stage';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useNewestRecord } from '../../hooks/useNewestRecord';
import { DueDateSheet } from '../stages/DueDateSheet';
import { RestingChoices } from '../stages/RestingChoices';
import { ToolSection } from '../stages/ToolSection';

/** The Log tab's section for the time before a pregnancy, and for the rest after one has ended. */
export function TryingTools() {
  const { showsCycleAndWeight, settings } = useFamily();
  const { dates, stage } = useJournal();
  const hasHistory = Boolean(useNewestRecord('cycleDay'));
  const isWantedAfterBirth = stage === 'baby' && settings.showsCycleAndWeight;
  const resting = restingPregnancy(dates);

  if (stage === 'trying' && !resting) {
    return (
      <ToolSection title="While you’re trying">
        {showsCycleAndWeight && <CycleRow />}
        <PregnantRow />
      </ToolSection>
    );
  }
  return (
    <>
      {resting && <RestingChoices pregnancy={resting} />}
      {showsCycleAndWeight && (hasHistory || resting || isWantedAfterBirth) && (
        <ToolSection title="Your cycle">
          <CycleRow />
        </ToolSection>
      )}
    </>
  );
}

function CycleRow() {
  const navigation = useNavigation();
  return (
    <Row
      title="Cycle log"
      detail="Only you see this"
      icon="calendar-outline"
      tint="pink"
      onPress={() => navigation.navigate('Cycle')}
    />
  );
}

function PregnantRow() {
  const { showsCycleAndWeight } = useFamily();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        title={showsCycleAndWeight ? 'I’m pregnant' : 'We’re expecting'}
        detail="Add a due date"
        icon="leaf-outline"
        onPress={() => setOpen(true)}
      />
      {isOpen && <DueDateSheet onClose={() => setOpen(false)} />}
    </>
  );
}
