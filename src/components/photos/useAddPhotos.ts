import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { MAX_PHOTOS, type Photo } from '@plumlet/core/records/memory';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOnMount } from '../../hooks/useOnMount';
import { importPhoto, unreadableText } from '../../services/photos/importPhoto';
import { Problem } from '../../services/problemText';

export interface PhotosFieldProps {
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  /** Called for each photo that was added, with the date that it carries. */
  onAdded?: (picked: PickedPhoto) => void;
  /** A draft form's `waitFor`, so that Save waits for pending photos. */
  waitFor?: (work: Promise<void>) => Promise<void>;
}

/** Adds photos one at a time, so that only one is ever decoded and each shows as it is ready. */
export function useAddPhotos({ value, onChange, onAdded, waitFor }: PhotosFieldProps) {
  const { media } = useAccount();
  const source = useServices().photos;
  const [pendingCount, setPendingCount] = useState(0);
  const [isCameraDenied, setCameraDenied] = useState(false);

  // The parent may caption or move a photo while the next is being prepared.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);

  function append(photo: Photo, picked: PickedPhoto) {
    latest.current = [...latest.current, photo];
    onChange(latest.current);
    onAdded?.(picked);
  }

  async function importAll(picks: PickedPhoto[]) {
    const unreadable = [];
    const waiting = [...picks];
    for (const picked of picks) {
      const room = MAX_PHOTOS - latest.current.length;
      if (room === 0) break;
      setPendingCount(Math.min(room, waiting.length));
      const photo = await importPhoto(source, media, picked);
      if (photo) append(photo, picked);
      else unreadable.push(picked.name);
      waiting.shift();
    }
    await Promise.allSettled(picks.map(source.discard));

    const problems = [
      unreadable.length > 0 && unreadableText(unreadable),
      waiting.length > 0 && `There is room for ${MAX_PHOTOS} photos, so we added the first ones.`,
    ].filter(Boolean);
    if (problems.length > 0) throw new Problem(problems.join(' '));
  }

  const adding = useAction(async (pick: () => Promise<PickedPhoto[] | 'denied'>) => {
    const picks = await pick();
    if (picks === 'denied') return setCameraDenied(true);
    if (picks.length === 0) return;
    const work = importAll(picks).finally(() => setPendingCount(0));
    await (waitFor?.(work) ?? work);
  });

  useOnMount(() => adding.run(source.recoverPicked));

  return {
    fromLibrary: () => adding.run(() => source.pickFromLibrary(MAX_PHOTOS - value.length)),
    fromCamera: () => adding.run(source.takePhoto),
    isBusy: adding.isBusy,
    problem: adding.problem,
    pendingCount,
    isCameraDenied,
    offerCameraAgain: () => setCameraDenied(false),
  };
}
