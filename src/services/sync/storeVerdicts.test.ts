import { randomUUID } from 'node:crypto';

import { aMemory } from '@plumlet/core/test/builders';

import { countUnsent } from '../store/outbox';
import { TestPhone } from '../test/TestPhone';
import { storeVerdicts } from './storeVerdicts';

it('leaves an edit queued when another version with its stamp is accepted', async () => {
  const phone = await new TestPhone(process.env.TEST_API_URL).startGarden();
  const { database, records } = phone.account;
  const id = await phone.save('memory', aMemory());
  const change = { ...(await records.get('memory', id)), editId: randomUUID() };

  await database.write((transaction) =>
    storeVerdicts(transaction, [{ change, result: { id, status: 'applied' } }]),
  );

  expect(await countUnsent(database, ['memory'])).toBe(1);
});
