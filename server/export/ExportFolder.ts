import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import type { ZipEntry } from './zipStream';

/** An export's text files. They wait on disk, so that a slow download holds no rows in memory. */
export class ExportFolder {
  private readonly files = new Map<string, ZipEntry>();

  constructor(private readonly folder: string) {}

  async append(name: string, text: string) {
    const source = path.join(this.folder, String(this.files.size));
    const file = this.files.get(name) ?? { name, source, size: 0 };
    this.files.set(name, { ...file, size: file.size + Buffer.byteLength(text) });
    await appendFile(file.source, text);
  }

  entries(): ZipEntry[] {
    return [...this.files.values()];
  }
}
