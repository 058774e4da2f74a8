import { childLabel } from '@plumlet/core/family/labels';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useAction } from '../../hooks/useAction';
import { undoRest } from '../../services/family/rest';
import { NameAndDatesRow } from './NameAndDatesRow';
import { RestSheet } from './RestSheet';
import { ToolSection } from './ToolSection';

/** On the Log tab, so that a parent who didn't choose the rest finds the way back. */
export function RestingTree() {
  if (!useJournal().dates.restingSince) return null;
  return (
    <ToolSection
      title="This tree is resting"
      words="It can stay this way for as long as you like. You can undo it under Name and dates."
    >
      <NameAndDatesRow />
    </ToolSection>
  );
}

/** Says who rests, each with the way to undo it. */
export function RestNotices() {
  const account = useAccount();
  const journal = useJournal();
  const undo = useAction((childId: string) => undoRest(account, journal, childId));
  if (journal.stage === 'trying') return null;

  const what = journal.children.length > 1 ? 'story' : 'tree';
  return (
    <>
      {journal.children
        .filter(({ restingSince }) => restingSince)
        .map((child) => (
          <Notice
            key={child.id}
            tint="violet"
            icon="moon-outline"
            action={{ label: 'Undo', onPress: () => undo.run(child.id) }}
          >
            {`${childLabel(child, journal)}’s ${what} is resting. Everything you have kept is still here.`}
          </Notice>
        ))}
      <ProblemNotice problem={undo.problem} />
    </>
  );
}

/** For a born child, or one of twins. A whole pregnancy is ended from the Log tab. */
export function RestButton() {
  const { stage, children } = useJournal();
  const [isAsking, setAsking] = useState(false);
  const growingCount = children.filter(({ restingSince }) => !restingSince).length;
  const isOffered = stage === 'baby' ? growingCount > 0 : stage === 'pregnant' && growingCount > 1;
  if (!isOffered) return null;

  return (
    <>
      <Button
        tone="quiet"
        label={growingCount > 1 ? 'Let one child’s story rest' : 'Let this tree rest'}
        onPress={() => setAsking(true)}
      />
      {isAsking && <RestSheet onClose={() => setAsking(false)} />}
    </>
  );
}
