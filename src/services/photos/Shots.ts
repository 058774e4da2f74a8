import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';

import type { PhotoSource } from '../device/photoSource';
import { ignoreStorageError } from '../device/storageErrors';
import { fileNameOf, type MediaParts } from '../media/MediaLibrary';
import { Observable } from '../Observable';
import { PhoneValue } from '../store/PhoneValue';

export interface Shot extends PickedPhoto {
  /** Its name in the media folder. */
  keptAs: string;
}

type Recovering = Pick<PhotoSource, 'recoverPicked'>;

export const isShot = (picked: PickedPhoto): picked is Shot => 'keptAs' in picked;

const notedShots = new PhoneValue<Shot[]>('shots');

/**
 * What the camera takes is in no gallery, and caches get cleared. So it waits in the media folder
 * until a form has it, or the parent deletes it.
 */
export class Shots {
  readonly waiting = new Observable<Shot[]>([]);
  private readonly recoveredPicks: PickedPhoto[] = [];
  private recovering: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: Omit<MediaParts, 'api'>) {}

  /** Call at launch. */
  async load() {
    const { database, folder } = this.parts;
    const shots = [];
    for (const shot of (await notedShots.read(database)) ?? []) {
      const uri = await folder.uriOf(shot.keptAs);
      if (uri) shots.push({ ...shot, uri });
    }
    this.waiting.set(shots);
  }

  /** Returns the same picks, with the camera's as shots in their new place. */
  async keepAmong(picks: PickedPhoto[]): Promise<PickedPhoto[]> {
    const kept = [];
    for (const picked of picks) {
      kept.push(picked.isOnlyCopy && !isShot(picked) ? await this.keep(picked) : picked);
    }
    return kept;
  }

  async remove({ keptAs }: Shot) {
    await this.parts.folder.remove(keptAs);
    await this.note(this.waiting.get().filter((shot) => shot.keptAs !== keptAs));
  }

  /** Keeps what the camera took while Android had killed the app. Android forgets it at the next kill. */
  recover(source: Recovering): Promise<void> {
    const done = this.recovering.then(async () => {
      const picks = await this.keepAmong(await source.recoverPicked());
      this.recoveredPicks.push(...picks.filter((picked) => !isShot(picked)));
    });
    this.recovering = done.catch(() => {});
    return done;
  }

  /** What was chosen from the library meanwhile, for the first screen that asks. */
  async takeRecoveredPicks(source: Recovering): Promise<PickedPhoto[]> {
    await this.recover(source);
    return this.recoveredPicks.splice(0);
  }

  private async keep(picked: PickedPhoto): Promise<Shot> {
    const { folder, newId } = this.parts;
    const keptAs = fileNameOf(`shot-${newId()}`, picked.clip ? 'video' : 'photo');
    await folder.adopt(picked.uri, keptAs);
    const shot = { ...picked, keptAs, uri: (await folder.uriOf(keptAs)) ?? picked.uri };
    await this.note([...this.waiting.get(), shot]);
    return shot;
  }

  /** A full phone still offers them until the app is closed. */
  private async note(shots: Shot[]) {
    this.waiting.set(shots);
    await this.parts.database
      .write((transaction) => notedShots.write(transaction, shots))
      .catch(ignoreStorageError);
  }
}
