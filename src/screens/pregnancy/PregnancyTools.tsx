import type { Day } from '@plumlet/core/calendar/days';
import { currentPregnancy, dayOfLatestLoss } from '@plumlet/core/family/stage';
import { weeksAndDays, weekTitle } from '@plumlet/core/pregnancy/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DRAFT_WAITS } from '../../components/DraftOffer';
import { EarlierButton } from '../../components/EarlierButton';
import { Row } from '../../components/Row';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useHasDraft } from '../../hooks/useHasDraft';
import { useBirthStories, useNewBirthStory } from '../birth/useBirthStory';
import { NameAndDatesRow } from '../stages/NameAndDatesRow';
import { PregnancyEndedSheet } from '../stages/PregnancyEndedSheet';
import { ToolSection } from '../stages/ToolSection';
import { usePregnancyLogs } from './usePregnancyLogs';

/** The Log tab's section for a pregnancy: its tools while it lasts, and afterwards what they hold. */
export function PregnancyTools() {
  const { dates, stage } = useJournal();
  const pregnancy = currentPregnancy(dates);
  return stage === 'pregnant' && pregnancy ? (
    <CurrentTools dueDate={pregnancy.dueDate} />
  ) : (
    <History />
  );
}

function CurrentTools({ dueDate }: { dueDate: Day }) {
  const navigation = useNavigation();
  const { today } = useFamily();
  const logs = usePregnancyLogs();
  const birthStory = useNewBirthStory();
  const hasDraft = useHasDraft();
  const [isEnding, setEnding] = useState(false);
  return (
    <>
      <ToolSection title="Pregnancy">
        <Row
          title={weekTitle(dueDate, today)}
          detail={`${weeksAndDays(dueDate, today)} · this week’s story`}
          icon="leaf-outline"
          onPress={() => navigation.navigate('PregnancyWeek')}
        />
        {logs.map(({ row }) => (
          <Row key={row.title} {...row} />
        ))}
      </ToolSection>
      <ToolSection title="When things change">
        <Row
          title="Baby is here"
          detail={hasDraft(birthStory.id) ? DRAFT_WAITS : 'Begin the birth story'}
          icon="sunny-outline"
          tint="yellow"
          onPress={birthStory.begin}
        />
        <NameAndDatesRow />
        <Row
          title="This pregnancy has ended"
          detail="If it does, the garden can rest"
          icon="moon-outline"
          tint="violet"
          onPress={() => setEnding(true)}
        />
      </ToolSection>
      {isEnding && <PregnancyEndedSheet onClose={() => setEnding(false)} />}
    </>
  );
}

function History() {
  const navigation = useNavigation();
  const { dates, stage } = useJournal();
  const [wasAsked, setAsked] = useState(false);
  const logs = usePregnancyLogs().filter(({ hasEntries }) => hasEntries);
  const stories = useBirthStories();
  const hasDraft = useHasDraft();
  if (logs.length + stories.length === 0) return null;
  if (stage === 'trying' && dayOfLatestLoss(dates) && !wasAsked) {
    return <EarlierButton onPress={() => setAsked(true)} />;
  }

  return (
    <ToolSection title={stage === 'baby' ? 'Pregnancy and birth' : 'Kept from before'}>
      {stories.map(({ id, name, story }) => (
        <Row
          key={id}
          title={name ? `${name}’s birth story` : 'Birth story'}
          detail={hasDraft(id) ? DRAFT_WAITS : story ? undefined : 'Tell it whenever you like'}
          icon="sunny-outline"
          tint="yellow"
          onPress={() => navigation.navigate(story ? 'BirthStory' : 'BirthStoryEditor', { id })}
        />
      ))}
      {logs.map(({ row }) => (
        <Row key={row.title} {...row} />
      ))}
    </ToolSection>
  );
}
