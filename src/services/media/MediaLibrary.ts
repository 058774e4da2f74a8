import type { MediaKind } from '@plumlet/core/api/media';
import type { Photo } from '@plumlet/core/records/memory';

import { failedAs, failedWith } from '../api/ApiFailure';
import type { Api } from '../api/client';
import { download, signedRequest } from '../api/download';
import { isOfType, type FileType } from '../api/fileTypes';
import type { ClipSource } from '../device/ClipView';
import type { PreparedPhoto } from '../device/jpegs';
import type { MediaFolder } from '../device/mediaFolder';
import { ignoreStorageError } from '../device/storageErrors';
import { Problem } from '../problemText';
import type { Database } from '../store/Database';

/** A photo in full, a photo's thumbnail, a recording or a clip. */
export type Rendition = MediaKind | 'thumb';

// iOS picks its decoder by a file's extension.
const ENDINGS: Record<Rendition, string> = {
  photo: '.jpg',
  thumb: '.thumb.jpg',
  audio: '.m4a',
  video: '.mp4',
};
const TYPES: Record<Rendition, FileType> = {
  photo: 'jpeg',
  thumb: 'jpeg',
  audio: 'mp4',
  video: 'mp4',
};

export const fileNameOf = (id: string, rendition: Rendition) => id + ENDINGS[rendition];

/** False too for a proxy's page that a format 1 app stored in the file's place. */
export async function hasFile(folder: MediaFolder, id: string, rendition: Rendition) {
  const firstBytes = await folder.firstBytesOf(fileNameOf(id, rendition));
  // A clip is never downloaded here, and an edited one from an iPhone can begin with any box.
  return firstBytes !== null && (rendition === 'video' || isOfType(firstBytes, TYPES[rendition]));
}

export async function isOnServer(api: Api, id: string): Promise<boolean> {
  try {
    await api.head(`/media/${id}`);
    return true;
  } catch (error) {
    if (failedAs(error, 'refused')) return false;
    throw error;
  }
}

export class NotUploadedYet extends Problem {
  constructor() {
    super('This is still on the phone that added it, and arrives once that phone has backed up.');
  }
}

export interface MediaParts {
  database: Database;
  api: Api;
  folder: MediaFolder;
  newId: () => string;
}

/** The photos, clips and recordings on this phone. */
export class MediaLibrary {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly parts: MediaParts) {}

  /** Keeps a photo, or a clip and its still, on the phone. It is uploaded once a saved record lists it. */
  async addPhoto(
    { uri, thumbUri, width, height, clip }: PreparedPhoto,
    { isBulk = false } = {},
  ): Promise<Photo> {
    const id = await this.add('photo', uri, isBulk);
    await this.parts.folder.adopt(thumbUri, fileNameOf(id, 'thumb'));
    if (!clip) return { id, width, height };
    const { durationMs } = clip;
    return { id, width, height, clip: { id: await this.add('video', clip.uri, true), durationMs } };
  }

  /** Keeps a recording on the phone, and returns its id. */
  addRecording(uri: string): Promise<string> {
    return this.add('audio', uri, false);
  }

  /** Where a file is on this phone, downloading it first if need be. Rejects if it can't be had. */
  async uriOf(id: string, rendition: Rendition): Promise<string> {
    const { folder } = this.parts;
    if (!(await hasFile(folder, id, rendition))) await this.downloadOnce(id, rendition);
    else if (rendition !== 'thumb') this.noteUse(id);
    return (await folder.uriOf(fileNameOf(id, rendition))) ?? this.uriOf(id, rendition);
  }

  /** The clip on this phone, or else the server's to stream. Rejects if it can't be had. */
  async sourceOfClip(id: string): Promise<ClipSource> {
    const { api, folder } = this.parts;
    const uri = await folder.uriOf(fileNameOf(id, 'video'));
    if (uri) return { uri };
    if (!(await isOnServer(api, id))) throw new NotUploadedYet();
    const { url, headers } = signedRequest(api, `/media/${id}`);
    return { uri: url, headers };
  }

  /** Marks what was added but never held, as when the app was killed in between. Call at launch. */
  async releaseStrayFiles() {
    await this.parts.database.query('INSERT INTO released_files SELECT id FROM uploads');
  }

  /** Deletes the files that no record or draft holds any more. */
  dropReleasedFiles(): Promise<void> {
    return this.parts.database.write(async (transaction) => {
      const released = await transaction.query<{ id: string; isHeld: number }>(
        `DELETE FROM released_files WHERE true RETURNING id,
           EXISTS (SELECT 1 FROM file_holders WHERE file_id = released_files.id) AS isHeld`,
      );
      for (const { id } of released.filter(({ isHeld }) => !isHeld)) {
        for (const ending of Object.values(ENDINGS)) await this.parts.folder.remove(id + ending);
        await transaction.query('DELETE FROM uploads WHERE id = ?', [id]);
        await transaction.query('DELETE FROM downloads WHERE id = ?', [id]);
        await transaction.query('DELETE FROM wanted_thumbnails WHERE id = ?', [id]);
      }
    });
  }

  private async add(kind: MediaKind, uri: string, isBulk: boolean): Promise<string> {
    const { database, folder, newId } = this.parts;
    const id = newId();
    const bytes = await folder.adopt(uri, fileNameOf(id, kind));
    try {
      await database.query('INSERT INTO uploads (id, kind, bytes, is_bulk) VALUES (?, ?, ?, ?)', [
        id,
        kind,
        bytes,
        Number(isBulk),
      ]);
    } catch (error) {
      // No later cleanup would find it.
      await folder.remove(fileNameOf(id, kind));
      throw error;
    }
    if (bytes === 0) throw new Problem('That came out empty. Please try once more.');
    return id;
  }

  /** Not awaited, so that a photo never waits for a long sync's write. It only orders the cache. */
  private noteUse(id: string) {
    this.parts.database
      .query('REPLACE INTO downloads (id, bytes) SELECT id, bytes FROM downloads WHERE id = ?', [
        id,
      ])
      .catch(() => {});
  }

  private downloadOnce(id: string, rendition: Rendition): Promise<void> {
    const name = fileNameOf(id, rendition);
    const underWay =
      this.downloads.get(name) ??
      this.download(id, rendition).finally(() => this.downloads.delete(name));
    this.downloads.set(name, underWay);
    return underWay;
  }

  private async download(id: string, rendition: Rendition) {
    const { api, database, folder } = this.parts;
    const route = `/media/${id}?size=${rendition === 'thumb' ? 'thumb' : 'full'}`;
    try {
      await download(api, { route, type: TYPES[rendition] }, (from) =>
        folder.download(from, fileNameOf(id, rendition)),
      );
    } catch (error) {
      throw failedWith(error, 'not_found') ? new NotUploadedYet() : error;
    }
    if (rendition !== 'thumb') {
      const bytes = (await folder.sizeOf(fileNameOf(id, rendition))) ?? 0;
      await database
        .query('REPLACE INTO downloads (id, bytes) VALUES (?, ?)', [id, bytes])
        .catch(ignoreStorageError);
    }
    // Its memory may have been deleted or made private meanwhile. The next cleanup checks.
    await database.query('INSERT INTO released_files VALUES (?)', [id]).catch(ignoreStorageError);
  }
}
