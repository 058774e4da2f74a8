import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import type { ZipEntry } from './zipStream';

/** An export's text files. They wait on disk, so that a slow download holds no rows in memory. */
export class ExportFolder {
  private readonly files = new Map<string, { path: string; size: number }>();

  constructor(private readonly folder: string) {}

  async append(name: string, text: string) {
    const unusedPath = path.join(this.folder, String(this.files.size));
    const file = this.files.get(name) ?? { path: unusedPath, size: 0 };
    this.files.set(name, { ...file, size: file.size + Buffer.byteLength(text) });
    await appendFile(file.path, text);
  }

  entries(): ZipEntry[] {
    return [...this.files].map(([name, file]) => ({
      name,
      size: file.size,
      open: async () => createReadStream(file.path),
    }));
  }
}
