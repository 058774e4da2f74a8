import { aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../test/testServer';
import { asUser } from './transactions';

const server = sharedServer();

const queryAs = (user, sql, values) =>
  asUser(server.dependencies.pool, user.id, (transaction) => transaction.query(sql, values));

const INSERT = `INSERT INTO records (space_id, space_type, kind, id, revision, updated_at)
                VALUES ($1, $2, $3, 'any', 1, now())`;

it('has PostgreSQL itself keep a cycle row from the partner', async () => {
  const { owner, partner } = await server.aFamily();
  await owner.write('cycleDay', aCycleDay(), { id: 'cycleDay:2025-05-01' });
  await owner.write('memory', aMemory());

  const { rows } = await queryAs(partner, 'SELECT kind FROM records');

  expect(rows).toEqual([{ kind: 'memory' }]);
});

it('has PostgreSQL itself refuse a write into someone else’s space', async () => {
  const { owner, partner } = await server.aFamily();

  const write = queryAs(partner, INSERT, [owner.id, 'personal', 'memory']);

  await expect(write).rejects.toThrow(/row-level security/);
});

it.each(['cycleDay', 'weightEntry'])('has PostgreSQL itself refuse a shared %s', async (kind) => {
  const owner = await server.anOwner();

  const write = queryAs(owner, INSERT, [owner.familyId, 'shared', kind]);

  await expect(write).rejects.toThrow(/body_data_is_personal/);
});
