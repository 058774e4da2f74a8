import type { MediaKind, MediaSize } from '@plumlet/core/api/media';
import type { Photo } from '@plumlet/core/records/memory';

import { downloadOf, type Api } from '../api/client';
import type { MediaFolder } from '../device/mediaFolder';
import type { PreparedPhoto } from '../device/photoSource';
import { Problem } from '../problemText';
import type { Database } from '../store/Database';

/** A photo in full, a photo's thumbnail, or a recording. */
export type Rendition = MediaKind | 'thumb';

// iOS picks its decoder by a file's extension.
const ENDINGS: Record<Rendition, string> = { photo: '.jpg', thumb: '.thumb.jpg', audio: '.m4a' };

export const fileNameOf = (id: string, rendition: Rendition) => id + ENDINGS[rendition];

export interface MediaParts {
  database: Database;
  api: Api;
  folder: MediaFolder;
  newId: () => string;
}

/** The photos and recordings on this phone. */
export class MediaLibrary {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(private readonly parts: MediaParts) {}

  /** Keeps a photo on the phone. It is uploaded once a saved record lists it. */
  async addPhoto({ uri, thumbUri, width, height }: PreparedPhoto): Promise<Photo> {
    const id = await this.add('photo', uri);
    await this.parts.folder.adopt(thumbUri, fileNameOf(id, 'thumb'));
    return { id, width, height };
  }

  /** Keeps a recording on the phone, and returns its id. */
  addRecording(uri: string): Promise<string> {
    return this.add('audio', uri);
  }

  /** Where a file is on this phone, downloading it first if need be. Rejects if it can't be had. */
  async uriOf(id: string, rendition: Rendition): Promise<string> {
    const name = fileNameOf(id, rendition);
    const uri = await this.parts.folder.uriOf(name);
    if (uri) return uri;
    await this.download(id, rendition === 'thumb' ? 'thumb' : 'full', name);
    // Its memory may have been deleted or made private meanwhile. The next tidying checks.
    await this.parts.database.query('INSERT INTO released_files VALUES (?)', [id]);
    return this.uriOf(id, rendition);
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
        await transaction.query('DELETE FROM wanted_thumbnails WHERE id = ?', [id]);
      }
    });
  }

  private async add(kind: MediaKind, uri: string): Promise<string> {
    const { database, folder, newId } = this.parts;
    const id = newId();
    const bytes = await folder.adopt(uri, fileNameOf(id, kind));
    await database.query('INSERT INTO uploads (id, kind, bytes) VALUES (?, ?, ?)', [
      id,
      kind,
      bytes,
    ]);
    if (bytes === 0) throw new Problem('That came out empty. Please try once more.');
    return id;
  }

  private download(id: string, size: MediaSize, name: string): Promise<void> {
    const { api, folder } = this.parts;
    const download =
      this.downloads.get(name) ??
      folder
        .download(downloadOf(api, `/media/${id}?size=${size}`), name)
        .finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }
}
