import { distinctPhotos, isOverLimit, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { countOfPhotos, overLimitText, unreadableText } from '@plumlet/core/photos/wording';
import { MAX_PHOTOS, withStill, type Photo } from '@plumlet/core/records/memory';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useOnMount } from '../../hooks/useOnMount';
import { importPhoto, importStill } from '../../services/photos/importPhoto';
import { isShot, type Shot } from '../../services/photos/Shots';
import { Problem } from '../../services/problemText';

export interface PhotosFieldProps {
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  /** Called for each photo that was added, with the file that it came from. */
  onAdded?: (photo: Photo, picked: PickedPhoto) => void;
  /** A draft form's `waitFor`, so that Save waits for pending photos. */
  waitFor?: (work: Promise<void>) => Promise<void>;
}

/** Adds photos and clips one at a time, so that only one is ever decoded and each shows as it is ready. */
export function useAddPhotos({
  value,
  onChange,
  onAdded,
  waitFor = (work) => work,
}: PhotosFieldProps) {
  const { media, shots } = useAccount();
  const source = useServices().photos;
  const showSnackbar = useSnackbar();
  const [pendingCount, setPendingCount] = useState(0);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const waitingShots = useObservable(shots.waiting);

  // The parent may caption or move a photo while the next is being prepared.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);

  function change(photos: Photo[]) {
    latest.current = photos;
    onChange(photos);
  }

  const isHere = ({ fingerprint }: PickedPhoto) =>
    latest.current.some((photo) => photo.fingerprint === fingerprint);

  /** The gallery has whatever was picked from it, but a shot that wasn't added goes on waiting. */
  async function letGo(picked: PickedPhoto) {
    if (!isShot(picked)) await source.discard(picked);
    else if (isHere(picked)) await shots.remove(picked);
  }

  async function importAll(picks: PickedPhoto[]) {
    const unreadable = [];
    const distinct = distinctPhotos(picks).filter((picked) => !isHere(picked));
    const overLimit = distinct.filter(isOverLimit);
    const fitting = distinct.filter((picked) => !isOverLimit(picked));
    const waiting = [...fitting];
    for (const picked of fitting) {
      const room = MAX_PHOTOS - latest.current.length;
      if (room === 0) break;
      setPendingCount(Math.min(room, waiting.length));
      const photo = await importPhoto(source, media, picked);
      if (photo) {
        change([...latest.current, photo]);
        onAdded?.(photo, picked);
      } else unreadable.push(picked.name);
      waiting.shift();
    }
    await Promise.allSettled(picks.map(letGo));

    const repeats = picks.filter((picked) => !distinct.includes(picked));
    if (repeats.length > 0) showSnackbar(`We skipped ${countOfPhotos(repeats)} already here`);

    const problems = [
      unreadable.length > 0 && unreadableText(unreadable),
      overLimit.length > 0 && overLimitText(overLimit),
      waiting.length > 0 && `There is room for ${MAX_PHOTOS} photos, so we added the first ones.`,
    ].filter(Boolean);
    if (problems.length > 0) throw new Problem(problems.join(' '));
  }

  const adding = useAction(async (pick: () => Promise<PickedPhoto[] | 'denied'>) => {
    const picks = await pick();
    if (picks === 'denied') return setCameraDenied(true);
    if (picks.length === 0) return;
    const work = shots.keepAmong(picks).then(importAll);
    await waitFor(work.finally(() => setPendingCount(0)));
  });

  async function changeStill(clipId: string, atMs: number) {
    const still = await importStill(source, media, clipId, atMs);
    change(
      latest.current.map((photo) => (photo.clip?.id === clipId ? withStill(photo, still) : photo)),
    );
  }

  useOnMount(() => adding.run(() => shots.takeRecoveredPicks(source)));

  return {
    fromLibrary: () => adding.run(() => source.pickFromLibrary(MAX_PHOTOS - value.length)),
    takePhoto: () => adding.run(source.takePhoto),
    recordClip: () => adding.run(source.recordClip),
    chooseStill: (clipId: string, atMs: number) => waitFor(changeStill(clipId, atMs)),
    waitingShot: adding.isBusy ? undefined : waitingShots.at(-1),
    addShot: (shot: Shot) => adding.run(async () => [shot]),
    isBusy: adding.isBusy,
    problem: adding.problem,
    pendingCount,
    isCameraDenied,
    offerCameraAgain: () => setCameraDenied(false),
  };
}
