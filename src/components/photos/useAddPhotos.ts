import { countOf } from '@plumlet/core/calendar/wording';
import { distinctPhotos, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { MAX_PHOTOS, type Photo } from '@plumlet/core/records/memory';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useAction } from '../../hooks/useAction';
import { useOnMount } from '../../hooks/useOnMount';
import { importPhoto, unreadableText } from '../../services/photos/importPhoto';
import { Problem } from '../../services/problemText';

export interface PhotosFieldProps {
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  /** Called for each photo that was added, with the file that it came from. */
  onAdded?: (photo: Photo, picked: PickedPhoto) => void;
  /** A draft form's `waitFor`, so that Save waits for pending photos. */
  waitFor?: (work: Promise<void>) => Promise<void>;
}

/** Adds photos one at a time, so that only one is ever decoded and each shows as it is ready. */
export function useAddPhotos({ value, onChange, onAdded, waitFor }: PhotosFieldProps) {
  const { media } = useAccount();
  const source = useServices().photos;
  const showSnackbar = useSnackbar();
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
    onAdded?.(photo, picked);
  }

  async function importAll(picks: PickedPhoto[]) {
    const unreadable = [];
    const fresh = distinctPhotos(picks).filter(
      ({ fingerprint }) => !latest.current.some((photo) => photo.fingerprint === fingerprint),
    );
    const waiting = [...fresh];
    for (const picked of fresh) {
      const room = MAX_PHOTOS - latest.current.length;
      if (room === 0) break;
      setPendingCount(Math.min(room, waiting.length));
      const photo = await importPhoto(source, media, picked);
      if (photo) append(photo, picked);
      else unreadable.push(picked.name);
      waiting.shift();
    }
    await Promise.allSettled(picks.map(source.discard));

    const repeatCount = picks.length - fresh.length;
    if (repeatCount > 0) showSnackbar(`We skipped ${countOf(repeatCount, 'photo')} already here`);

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
