import type { DatedPregnancy } from '@plumlet/core/family/stage';

import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { tryAgain, undoPregnancyEnd } from '../../services/pregnancy/stages';
import { ToolSection } from './ToolSection';

/** What can come after a pregnancy has ended. Choosing nothing is fine too. */
export function RestingChoices({ pregnancy }: { pregnancy: DatedPregnancy }) {
  const account = useAccount();
  const journal = useJournal();
  const showSnackbar = useSnackbar();
  const undo = useAction(() => undoPregnancyEnd(account, journal, pregnancy));
  const beginAgain = useAction(async () =>
    showSnackbar('There are seeds in the soil again', await tryAgain(account, journal, pregnancy)),
  );

  return (
    <>
      <ToolSection
        title="Your garden is resting"
        words="It can stay this way for as long as you like. Your memories are safe in a chapter of their own."
      >
        <Row
          title="Try again"
          detail="Only if and when you want to"
          icon="leaf-outline"
          onPress={beginAgain.run}
        />
        <Row
          title="Undo: it hasn’t ended"
          detail="Puts everything back as it was"
          icon="arrow-undo-outline"
          tint="violet"
          onPress={undo.run}
        />
      </ToolSection>
      <ProblemNotice problem={undo.problem ?? beginAgain.problem} />
    </>
  );
}
