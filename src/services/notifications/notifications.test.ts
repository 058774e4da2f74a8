import { aMemory } from '@plumlet/core/test/builders';

import { jobsDone } from '../../../server/test/jobsDone';
import { testServer } from '../../../server/test/testServer';
import { TestNotifications } from '../test/privacyStandIns';
import { TestPhone } from '../test/TestPhone';
import { collectInBackground } from './collectNotifications';
import { askPermissionOnce } from './permission';

const server = testServer();

it('shows a special moment from the background, with none of its content', async () => {
  const owner = await new TestPhone(server.url).startGarden();
  const services = {
    ...(await owner.addPartner()).services,
    notifications: new TestNotifications(),
  };
  await collectInBackground(services);
  const id = await owner.save('memory', aMemory({ special: true }));
  await owner.sync();
  await jobsDone(server);

  await collectInBackground(services);

  expect(services.notifications.shown).toEqual([
    {
      memoryIds: [id],
      title: 'A special moment',
      body: 'Something new has come up in your garden.',
    },
  ]);
});

it('calls nobody from the background once signed out', async () => {
  const phone = await new TestPhone(server.url).startGarden();
  await phone.session.signOut();
  phone.network = jest.fn();

  await collectInBackground({ ...phone.services, notifications: new TestNotifications() });

  expect(phone.network).not.toHaveBeenCalled();
});

it('asks for permission only once', async () => {
  const { account } = await new TestPhone(server.url).register();
  const notifications = Object.assign(new TestNotifications(), { allowed: false });

  await askPermissionOnce(account.database, notifications);
  await askPermissionOnce(account.database, notifications);

  expect(notifications.askPermission).toHaveBeenCalledTimes(1);
});
