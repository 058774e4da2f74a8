import { aMemory } from '@plumlet/core/test/builders';

import { jobsDone } from '../../../server/test/jobsDone';
import { testServer } from '../../../server/test/testServer';
import { TestNotifications } from '../test/privacyStandIns';
import { losingReplies, online, TestPhone } from '../test/TestPhone';
import { collectNotifications } from './collectNotifications';

const server = testServer();

let phone, notifications;
const collect = () => collectNotifications(phone.account, notifications);

beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  notifications = new TestNotifications();
  const partner = await phone.addPartner();
  await collect();
  await partner.save('memory', aMemory({ special: true }));
  await partner.sync();
  await jobsDone(server);
});

it('shows a notification whose first reply was lost', async () => {
  phone.network = losingReplies;
  await collect().catch(() => {});
  phone.network = online;

  await collect();

  expect(notifications.shown).toHaveLength(1);
});

it('doesn’t show it again after a restart', async () => {
  await collect();
  await phone.restart();

  await collect();

  expect(notifications.shown).toHaveLength(1);
});

it('shows it once when the app and its background task both collect', async () => {
  await Promise.all([collect(), collect()]);

  expect(notifications.shown).toHaveLength(1);
});
