import { dayOf } from '@plumlet/core/calendar/days';
import { journalOf } from '@plumlet/core/family/journals';
import { chosenMemories, NO_CHOICES, photoCountOf } from '@plumlet/core/photos/catchUpChoices';
import { distinctPhotos } from '@plumlet/core/photos/pickedPhoto';
import { planCatchUp } from '@plumlet/core/photos/planCatchUp';
import { dateToConfirm } from '@plumlet/core/photos/trustedDate';

import { SetupError } from '../../server/settings';
import { startGarden } from '../../src/services/journal/startGarden';
import { catchUp } from '../../src/services/photos/catchUp';
import type { Account } from '../../src/services/session/account';
import { readJournals } from '../../src/services/store/journals';
import { photoCopier, pickFolder } from '../node/photoFolder';

/** Catches up with a folder's photos, for a child born on the day of the earliest. */
export async function seedFromPhotos(
  account: Account,
  photosFolder: string,
  scratchFolder: string,
) {
  const picked = distinctPhotos(await pickFolder(photosFolder));
  const [earliest] = picked.flatMap(({ dates }) => dateToConfirm(dates)?.takenAt ?? []).sort();
  if (!earliest)
    throw new SetupError(`No photo in ${photosFolder} has a date in its tags or its name`);
  await startGarden(account, { stage: 'baby', date: dayOf(earliest), babyName: 'Juno' });

  const journal = journalOf(await readJournals(account.database));
  const { days, undated } = planCatchUp(picked, { journal, inJournal: new Set(), givenDates: {} });
  const memories = chosenMemories(days, NO_CHOICES);
  let unreadable: string[] = [];
  await catchUp(account, photoCopier(scratchFolder), {
    memories,
    isPrivate: false,
    signal: new AbortController().signal,
    onProgress: (progress) => ({ unreadable } = progress),
  });
  return {
    count: photoCountOf(memories) - unreadable.length,
    undated: undated.map(({ name }) => name),
    unreadable,
  };
}
