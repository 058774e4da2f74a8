import { chosenMemories, type Choices } from '@plumlet/core/photos/catchUpChoices';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { planCatchUp } from '@plumlet/core/photos/planCatchUp';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOnMount } from '../../hooks/useOnMount';
import { useQuickAction } from '../../hooks/useQuickAction';
import { fingerprintsInJournal } from '../../services/photos/catchUp';
import type { KeptReview, PickedRoll } from '../../services/photos/KeptReview';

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

  async function add(picked: PickedPhoto[]) {
    if (picked.length === 0) return;
    await kept.addPhotos(picked);
    await showKept();
  }

  async function startWith(picked: PickedPhoto[]) {
    if (picked.length === 0) return;
    await kept.replacePhotos(picked);
    await showKept();
  }

  // The other parent may have added some of the same photos meanwhile.
  async function startAdding() {
    setRoll({ photos, clearedCount, inJournal: await fingerprintsInJournal(account) });
    setStep('adding');
  }

  useOnMount(() => loading.run(() => source.recoverPicked().then(add)));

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
    choices,
    choose,
    chosen: chosenMemories(plan.days, choices),
  };
}

export type Review = ReturnType<typeof useReview>;
