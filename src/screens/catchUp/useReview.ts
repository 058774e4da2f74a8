import { chosenMemories, type Choices } from '@plumlet/core/photos/catchUpChoices';
import { isOverLimit, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { planCatchUp } from '@plumlet/core/photos/planCatchUp';
import { overLimitText } from '@plumlet/core/photos/wording';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOnMount } from '../../hooks/useOnMount';
import { useQuickAction } from '../../hooks/useQuickAction';
import { fingerprintsInJournal } from '../../services/photos/catchUp';
import type { KeptReview, PickedRoll } from '../../services/photos/KeptReview';
import { Problem } from '../../services/problemText';

export interface OpenedReview {
  kept: KeptReview;
  roll: PickedRoll;
  choices: Choices;
}

/** The photos that were picked, and what the parent has decided about them. Both outlast the screen. */
export function useReview({ kept, ...opened }: OpenedReview) {
  const account = useAccount();
  const journal = useJournal();
  const source = useServices().photos;
  const [step, setStep] = useState<'intro' | 'review' | 'adding'>('intro');
  const [{ photos, inJournal, clearedCount }, setRoll] = useState(opened.roll);
  const [choices, choose] = useState(opened.choices);

  const { givenDates } = choices;
  const plan = useMemo(
    () => planCatchUp(photos, { journal, inJournal, givenDates }),
    [photos, journal, inJournal, givenDates],
  );

  const keepChoices = useQuickAction((latest: Choices) => kept.keepChoices(latest));
  const onChoice = useEffectEvent(keepChoices);
  useEffect(() => onChoice(choices), [choices]);

  const loading = useAction(async (load: () => Promise<void>) => load());

  async function showKept() {
    setRoll(await kept.readRoll());
    setStep('review');
  }

  async function take(picked: PickedPhoto[], keep: (picked: PickedPhoto[]) => Promise<void>) {
    const overLimit = picked.filter(isOverLimit);
    const fitting = picked.filter((photo) => !isOverLimit(photo));
    await Promise.allSettled(overLimit.map(source.discard));
    if (fitting.length > 0) await keep(fitting).then(showKept);
    if (overLimit.length > 0) throw new Problem(overLimitText(overLimit));
  }

  const add = (picked: PickedPhoto[]) => take(picked, (more) => kept.addPhotos(more));
  const startWith = (picked: PickedPhoto[]) => take(picked, (all) => kept.replacePhotos(all));

  // The other parent may have added some of the same photos meanwhile.
  async function startAdding() {
    setRoll({ photos, clearedCount, inJournal: await fingerprintsInJournal(account) });
    setStep('adding');
  }

  useOnMount(() => loading.run(() => account.shots.takeRecoveredPicks(source).then(add)));

  return {
    step,
    pickAfresh: () => loading.run(() => source.pickFromLibrary().then(startWith)),
    pickMore: () => loading.run(() => source.pickFromLibrary().then(add)),
    /** Shows what has yet to reach the journal. */
    carryOn: () => loading.run(showKept),
    startAdding: () => loading.run(startAdding),
    /** Only the photos that still need a date wait for another time. */
    finish: () => (plan.undated.length > 0 ? kept.replacePhotos(plan.undated) : kept.clear()),
    isBusy: loading.isBusy,
    problem: loading.problem,
    clearedCount,
    plan,
    newPhotos: photos.filter(({ fingerprint }) => !inJournal.has(fingerprint)),
    duplicates: photos.filter(({ fingerprint }) => inJournal.has(fingerprint)),
    choices,
    choose,
    chosen: chosenMemories(plan.days, choices),
  };
}

export type Review = ReturnType<typeof useReview>;
