import { aMemory } from '@plumlet/core/test/builders';

import { jobsDone } from '../../../server/test/jobsDone';
import { testServer } from '../../../server/test/testServer';
import { TestNotifications } from '../test/privacyStandIns';
import { answering, onlyFor, TestPhone } from '../test/TestPhone';
import { Session } from './Session';
import { workInBackground } from './workInBackground';

const server = testServer();

let phone, session, notifications;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
  session = new Session(phone.services);
  notifications = new TestNotifications();
});

const runTask = () => workInBackground(session, notifications);

it('backs up a photo that was saved just before the app was closed', async () => {
  await phone.save('memory', aMemory({ mediaIds: [(await phone.addPhoto()).id] }));

  await runTask();

  expect((await phone.anotherPhone()).mediaFiles()).toHaveLength(1);
});

it('backs up even when notifications can’t be collected', async () => {
  await phone.save('memory', aMemory());
  phone.network = onlyFor('/notifications/collect', answering(503));

  await runTask().catch(() => {});

  expect(await (await phone.anotherPhone()).all('memory')).toHaveLength(1);
});

it('shows a special moment, with none of its content', async () => {
  const partner = await phone.addPartner();
  await runTask();
  const id = await partner.save('memory', aMemory({ special: true }));
  await partner.sync();
  await jobsDone(server);

  await runTask();

  expect(notifications.shown).toEqual([
    {
      memoryIds: [id],
      title: 'A special moment',
      body: 'Something new has come up in your garden.',
    },
  ]);
});

it('opens no second database beside the screens’', async () => {
  await session.hold();
  const open = jest.spyOn(phone.services.databases, 'open');

  await runTask();

  expect(open).not.toHaveBeenCalled();
});

it('leaves the journal open for screens that appear while it runs', async () => {
  phone.network = onlyFor('/sync/pull', (_request, send) => session.hold().then(send));

  await runTask();

  expect(await session.account.records.latest('child')).toHaveLength(1);
});

it('makes no call as a user who has signed out', async () => {
  await phone.session.signOut();
  phone.network = jest.fn((_request, send) => send());

  await runTask();

  expect(phone.network.mock.calls.filter(([{ headers }]) => headers.Authorization)).toEqual([]);
});
