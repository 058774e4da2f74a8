import type { Day, Instant } from '@plumlet/core/calendar/days';
import { defaultTimeOn } from '@plumlet/core/photos/photoDate';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { planCatchUp, type PlannedMemory } from '@plumlet/core/photos/planCatchUp';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { fingerprintsInJournal } from '../../services/photos/catchUp';

/** The photos that were picked, and what the parent has decided about them. */
export function useReview() {
  const account = useAccount();
  const source = useServices().photos;
  const [picked, setPicked] = useState<PickedPhoto[]>([]);
  const [kept, setKept] = useState(new Set<string>());
  const [givenDates, setGivenDates] = useState(new Map<string, Instant>());
  const [leftOut, setLeftOut] = useState(new Set<string>());
  const [isPrivate, setPrivate] = useState(false);
  const plan = useMemo(() => planCatchUp(picked, kept, givenDates), [picked, kept, givenDates]);

  const picking = useAction(async (pick: () => Promise<PickedPhoto[]>) => {
    const more = await pick();
    if (more.length === 0 && picked.length === 0) return;
    setKept(await fingerprintsInJournal(account));
    setPicked((earlier) => [...earlier, ...more]);
  });

  const recover = useEffectEvent(() => picking.run(source.recoverPicked));
  const discardCopies = useEffectEvent(() => void Promise.allSettled(picked.map(source.discard)));
  useEffect(() => {
    recover();
    return () => discardCopies();
  }, []);

  const isChosen = ({ photos }: PlannedMemory) =>
    !photos.some(({ fingerprint }) => leftOut.has(fingerprint));

  function toggle(memory: PlannedMemory) {
    const changed = new Set(leftOut);
    for (const { fingerprint } of memory.photos) {
      if (isChosen(memory)) changed.add(fingerprint);
      else changed.delete(fingerprint);
    }
    setLeftOut(changed);
  }

  function giveDate(photos: PickedPhoto[], day: Day) {
    const changed = new Map(givenDates);
    for (const { fingerprint } of photos) changed.set(fingerprint, defaultTimeOn(day));
    setGivenDates(changed);
  }

  return {
    hasPicked: picked.length > 0,
    pick: () => picking.run(source.pickFromLibrary),
    /** Drops from the plan what has reached the journal since. */
    refresh: () => picking.run(async () => []),
    isPicking: picking.isBusy,
    problem: picking.problem,
    plan,
    chosen: plan.memories.filter(isChosen),
    isChosen,
    toggle,
    giveDate,
    isPrivate,
    setPrivate,
  };
}

export type Review = ReturnType<typeof useReview>;
