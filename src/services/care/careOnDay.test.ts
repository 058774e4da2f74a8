import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { sharedServer } from '../../../server/test/testServer';
import { TestPhone } from '../test/TestPhone';
import { readCareOnDay } from './careOnDay';

const server = sharedServer();

it('shows a sleep that is still running from the evening before', async () => {
  const phone = await new TestPhone(server.url).startGarden();
  await phone.save('careEntry', { kind: 'sleep', start: '2026-03-22T19:30:00+01:00' });

  expect(await readCareOnDay(phone.account, FIRST_CHILD_ID, '2026-03-23')).toHaveLength(1);
});
