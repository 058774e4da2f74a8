import type { FamilyChild } from '@plumlet/core/family/children';
import { childIdsOf, journalOf } from '@plumlet/core/family/journals';
import { childLabel } from '@plumlet/core/family/labels';
import { likeliestChild } from '@plumlet/core/family/likeliestChild';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RadioRow } from '../../components/RadioRow';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { hasEntries, removeChild } from '../../services/family/children';
import { TIMELINE_KINDS } from '../../services/journal/timeline';
import { Problem } from '../../services/problemText';

interface Props {
  child: FamilyChild;
  onRemoved: () => void;
}

/** For a child who was added by mistake, or by both parents. A family's only child can't be removed. */
export function RemoveChildButton({ child, onRemoved }: Props) {
  const account = useAccount();
  const { journals, today, dateWords } = useFamily();
  const journal = journalOf(journals, child.id);
  const [isAsking, setAsking] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { data: mustMove } = useStoreQuery({
    key: ['hasEntries', child.id, childIdsOf(journal)],
    topics: TIMELINE_KINDS,
    read: ({ database }) => hasEntries(database, child, journal),
  });

  const others = journals.flatMap(({ children }) => children).filter(({ id }) => id !== child.id);
  // With nothing to move here, the other parent may still have private or unsent entries.
  const likeliest = likeliestChild(child, journals);
  if (!likeliest || mustMove === undefined) return null;
  const name =
    child.name || (journal.children.length > 1 ? childLabel(child, journal) : 'this child');

  const remove = async () => {
    if (mustMove && !chosenId) throw new Problem('Choose whose they become.');
    await removeChild(account, child.id, chosenId ?? likeliest.id);
    onRemoved();
  };

  return (
    <>
      <Button tone="quiet" label={`Remove ${name}`} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message={`This is for a child who was added by mistake, or twice. ${
            mustMove
              ? 'Their memories and entries move to another child. Whose are they?'
              : 'Nothing has been recorded for them.'
          }`}
          confirmLabel={mustMove ? 'Move them, and remove' : 'Remove'}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        >
          {mustMove && (
            <View role="radiogroup" aria-label="Move them to">
              {others.map((other) => (
                <RadioRow
                  key={other.id}
                  title={childLabel(other, journalOf(journals, other.id))}
                  detail={
                    other.birthDate
                      ? `Born ${dateWords.fullDate(other.birthDate)}`
                      : gardenOn(journalOf(journals, other.id).dates, today).caption
                  }
                  isChosen={other.id === chosenId}
                  onPress={() => setChosenId(other.id)}
                />
              ))}
            </View>
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
