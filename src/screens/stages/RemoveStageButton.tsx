import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { takeBackBirth } from '../../services/pregnancy/birthStory';
import { removePregnancy } from '../../services/pregnancy/stages';
import { useBirthStories } from '../birth/useBirthStory';

/** Takes back a due date or a birth date that was entered by mistake. */
export function RemoveStageButton({ onRemoved }: { onRemoved: () => void }) {
  const account = useAccount();
  const journal = useJournal();
  const { dates, stage } = journal;
  const hasStory = useBirthStories().some(({ story }) => story);
  const [isAsking, setAsking] = useState(false);

  // A birth story needs its birth date, so the story has to be deleted first.
  if (stage === 'trying' || hasStory) return null;
  const date = stage === 'baby' ? 'birth date' : 'due date';

  async function remove() {
    if (stage === 'baby') await takeBackBirth(account, journal);
    else await removePregnancy(account, dates);
    onRemoved();
  }

  return (
    <>
      <Button tone="quiet" label={`Remove the ${date}`} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`Remove the ${date}?`}
          message="This is for a date that was entered by mistake. The garden goes back a stage, and every memory and entry stays."
          confirmLabel="Remove"
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
