import { sharedServer } from '../../../server/test/testServer';
import { TestNotifications } from '../test/privacyStandIns';
import { TestPhone } from '../test/TestPhone';
import { askPermissionOnce } from './permission';

const server = sharedServer();

it('asks for permission only once', async () => {
  const { account } = await new TestPhone(server.url).register();
  const notifications = Object.assign(new TestNotifications(), { allowed: false });

  await askPermissionOnce(account.database, notifications);
  await askPermissionOnce(account.database, notifications);

  expect(notifications.askPermission).toHaveBeenCalledTimes(1);
});
