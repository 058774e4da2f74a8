import type { AxiosAdapter } from 'axios';

import type { Databases } from './databases';
import type { MediaFolder } from './mediaFolder';
import type { Secrets } from './secrets';

/** What an account needs to store and sync, with or without a screen. */
export interface StorageServices {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  isOnMobileData: () => Promise<boolean>;
  secrets: Secrets;
  databases: Databases;
  mediaFolderOf: (userId: string) => MediaFolder;
  /** A random UUID from a secure source. */
  newId: () => string;
}
