import { fullBabyLabel } from '@plumlet/core/care/babies';
import { actionTitle } from '@plumlet/core/care/wording';
import { startText } from '@plumlet/core/pregnancy/wording';

import { Button } from '../../components/Button';
import { factLine } from '../../components/entries/byline';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import { useAction } from '../../hooks/useAction';
import type { Answer, Question } from '../../services/care/fileSpokenEntries';

interface Props {
  question: Question;
  /** How many more are waiting. */
  laterCount: number;
  onAnswer: (childId: Answer['childId']) => Promise<void>;
  onClose: () => void;
}

/** Asks whether to log a spoken entry, and for whom. Closing it leaves the question for next time. */
export function WhoseEntrySheet({ question, laterCount, onAnswer, onClose }: Props) {
  const { units, today, dateWords } = useFamily();
  const { spoken, choices } = question;
  const answer = useAction(onAnswer);
  const isYesOrNo = spoken.needsConfirming && choices.length === 1;
  return (
    <Sheet title={isYesOrNo ? 'Log this?' : 'Who was this for?'} onClose={onClose}>
      <Row
        icon="mic-outline"
        title={actionTitle(spoken, units)}
        detail={factLine(
          startText(spoken.spokenAt, today, dateWords),
          laterCount > 0 && `${laterCount} more after this`,
        )}
      />
      <ProblemNotice problem={answer.problem} />
      {choices.map((baby) => (
        <Button
          key={baby.id}
          tone="soft"
          label={isYesOrNo ? 'Log it' : fullBabyLabel(baby, dateWords)}
          onPress={() => answer.run(baby.id)}
        />
      ))}
      <Button tone="quiet" label="Don’t log it" onPress={() => answer.run(null)} />
    </Sheet>
  );
}
