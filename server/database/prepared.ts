import { hash } from 'node:crypto';

import type { QueryConfig } from 'pg';

/**
 * A query that PostgreSQL plans once for each connection, and not for each call. It suits a look-up
 * by key, whose best plan doesn't depend on the values.
 */
export const prepared = (text: string, values: unknown[] = []): QueryConfig => ({
  name: hash('sha1', text),
  text,
  values,
});
