import type { Pool } from 'pg';

import type { PushGateway } from './notifications/PushGateway';
import type { Settings } from './settings';

/** What routes and jobs are handed. */
export interface Dependencies {
  settings: Settings;
  pool: Pool;
  pushGateway: PushGateway;
}
