import { NO_CHOICES, type Choices } from '@plumlet/core/photos/catchUpChoices';
import { distinctPhotos, firstStillAt, type PickedPhoto } from '@plumlet/core/photos/pickedPhoto';

import type { PhotoSource } from '../device/photoSource';
import type { Account } from '../session/account';
import type { Queryable } from '../store/Database';
import { PhoneValue } from '../store/PhoneValue';
import { fingerprintsInJournal } from './catchUp';

export interface PickedRoll {
  photos: PickedPhoto[];
  inJournal: Set<string>;
  /** How many the system has cleared from its cache. Their choices hold if they are picked again. */
  clearedCount: number;
}

const PHOTOS_PREFIX = 'catchUpPhotos:';

/** The picker's copies that any journal's unfinished catching up still needs. */
export async function urisInKeptReviews(database: Queryable): Promise<string[]> {
  const rows = await database.query<{ value: string }>(
    `SELECT value FROM phone_values WHERE name GLOB '${PHOTOS_PREFIX}*'`,
  );
  return rows
    .flatMap(({ value }) => JSON.parse(value) as PickedPhoto[])
    .flatMap(({ uri, clip }) => (clip?.previewUri ? [uri, clip.previewUri] : uri));
}

/** A journal's unfinished catching up, which waits on this phone. */
export class KeptReview {
  // Two values, so that a tick doesn't write the whole camera roll again.
  private readonly photos: PhoneValue<PickedPhoto[]>;
  private readonly choices: PhoneValue<Choices>;

  constructor(
    private readonly account: Account,
    private readonly source: PhotoSource,
    journalId: string,
  ) {
    this.photos = new PhoneValue(PHOTOS_PREFIX + journalId);
    this.choices = new PhoneValue(`catchUpChoices:${journalId}`);
  }

  async readRoll(): Promise<PickedRoll> {
    const picked = await this.readPhotos();
    const inJournal = await fingerprintsInJournal(this.account);
    const photos = [];
    for (const photo of picked) {
      if (inJournal.has(photo.fingerprint) || (await this.source.hasCopy(photo)))
        photos.push(photo);
    }
    return { photos, inJournal, clearedCount: picked.length - photos.length };
  }

  async addPhotos(more: PickedPhoto[]) {
    await this.replacePhotos([...(await this.readPhotos()), ...more]);
  }

  /** Deletes every copy of the picker's that is no longer needed. */
  async replacePhotos(picked: PickedPhoto[]) {
    const earlier = await this.readPhotos();
    const photos: PickedPhoto[] = [];
    for (const photo of distinctPhotos(picked)) photos.push(await this.withPreview(photo));
    await this.account.database.write((transaction) => this.photos.write(transaction, photos));

    const needed = new Set(photos.map(({ uri }) => uri));
    const spare = [...earlier, ...picked].filter(({ uri }) => !needed.has(uri));
    await Promise.allSettled(spare.map(this.source.discard));
  }

  async readChoices() {
    return (await this.choices.read(this.account.database)) ?? NO_CHOICES;
  }

  keepChoices(choices: Choices) {
    return this.account.database.write((transaction) => this.choices.write(transaction, choices));
  }

  async clear() {
    await this.replacePhotos([]);
    await this.keepChoices(NO_CHOICES);
  }

  /** An image view can't show a clip's own file. */
  private async withPreview(photo: PickedPhoto): Promise<PickedPhoto> {
    const { uri, clip } = photo;
    if (!clip || clip.previewUri) return photo;
    const still = await this.source.stillOf({ uri }, firstStillAt(clip));
    if (!still) return photo;
    await this.source.discard({ uri: still.uri });
    return { ...photo, clip: { ...clip, previewUri: still.thumbUri } };
  }

  private async readPhotos() {
    return (await this.photos.read(this.account.database)) ?? [];
  }
}
