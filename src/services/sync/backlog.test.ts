import { randomUUID } from 'node:crypto';

import { MAX_CHANGES_PER_PUSH } from '@plumlet/core/api/sync';
import { aCareEntry } from '@plumlet/core/test/builders';

import { countUnsent } from '../store/outbox';
import { offline, online, onlyFor, TestPhone } from '../test/TestPhone';

let phone, ids;
beforeEach(async () => {
  phone = await new TestPhone(process.env.TEST_API_URL).startGarden();
  const { database, records } = phone.account;
  ids = Array.from({ length: MAX_CHANGES_PER_PUSH + 1 }, () => randomUUID());
  await database.write(async (transaction) => {
    for (const id of ids) {
      await records.saveIn(transaction, { kind: 'careEntry', id, data: aCareEntry() });
    }
  });
});

it('crosses off the first batch of a backlog though the second fails', async () => {
  await phone.trySync(onlyFor('/sync/push', jest.fn(offline).mockImplementationOnce(online)));

  expect(await countUnsent(phone.account.database, ['careEntry'])).toBe(1);
});

it('sends a second save only once it knows what the first became', async () => {
  const { records } = phone.account;
  const first = await records.get('careEntry', ids[0]);
  const push = jest
    .fn(online)
    .mockImplementationOnce((_request, send) =>
      records.update('careEntry', ids[0], { note: 'Again' }).then(send),
    );

  await phone.trySync(onlyFor('/sync/push', push));

  const [request] = push.mock.lastCall;
  expect(JSON.parse(request.data).changes.at(-1)).toMatchObject({
    baseUpdatedAt: first.updatedAt,
    data: { note: 'Again' },
  });
});
