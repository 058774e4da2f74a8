import type { Pool } from 'pg';

import type { FileStore } from './files/FileStore';
import type { ScratchSpace } from './files/ScratchSpace';
import type { PushGateway } from './pushGateway/PushGateway';
import type { Settings } from './settings';

/** What routes and jobs are handed. */
export interface Dependencies {
  settings: Settings;
  pool: Pool;
  files: FileStore;
  scratch: ScratchSpace;
  pushGateway: PushGateway;
  hashSecret: (secret: string) => Promise<string>;
  /** Resolves once the database is safe to use, which after a restore takes the restore step. */
  checkForRestore: () => Promise<void>;
}
