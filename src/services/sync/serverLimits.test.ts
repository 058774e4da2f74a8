import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { moveClock } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { answering, online, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});
afterEach(() => jest.restoreAllMocks());

const NO_ROOM = { code: 'storage_full', message: 'Your journal has no more room.' };

describe.each(['/sync/push', '/media'])('past the rate of %s', (route) => {
  beforeEach(async () => {
    await savePhotoMemory(phone);
    const refusal = answering(429, { code: 'too_many_tries' }, { 'retry-after': '120' });
    await phone.trySync(onlyFor(route, refusal));
  });

  it('leaves the server alone for as long as it is told', async () => {
    const call = jest.fn(online);
    moveClock(100_000);

    await phone.trySync(onlyFor(route, call));

    expect(call).not.toHaveBeenCalled();
  });

  it('then sends everything', async () => {
    moveClock(120_000);

    await phone.sync();

    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0, files: 0 });
  });
});

describe('a change that the account has no room for', () => {
  const takesOnlyDeletions = onlyFor('/sync/push', (request, send) => {
    const [{ id, data }] = JSON.parse(request.data).changes;
    const results = [{ id, status: 'rejected', ...NO_ROOM }];
    return data ? answering(200, { results })(request) : send();
  });

  let id;
  beforeEach(async () => {
    id = await phone.save('memory', aMemory());
    await phone.sync();
    await phone.account.records.update('memory', id, { text: 'A longer story' });
    await phone.trySync(takesOnlyDeletions);
  });

  it('shows the server’s message', async () => {
    expect(await phone.account.records.get('memory', id)).toMatchObject({
      rejection: NO_ROOM.message,
    });
  });

  it('is sent by itself once there is room', async () => {
    moveClock(60_000);

    await phone.sync();

    expect(await (await phone.anotherPhone()).all('memory')).toMatchObject([
      { text: 'A longer story' },
    ]);
  });

  it('loses the message once it is sent', async () => {
    moveClock(60_000);

    await phone.sync();

    expect(await phone.account.records.get('memory', id)).toMatchObject({ rejection: null });
  });

  it('doesn’t hold up its record’s deletion', async () => {
    await phone.save('memory', null, id);

    await phone.trySync(takesOnlyDeletions);

    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0 });
  });
});

describe('photos that the account has no room for', () => {
  let upload;
  beforeEach(async () => {
    upload = jest.fn(answering(507, NO_ROOM));
    await savePhotoMemory(phone);
    await savePhotoMemory(phone);
    await phone.trySync(onlyFor('/media', upload));
  });

  it('all show the server’s message', async () => {
    const failed = { problem: NO_ROOM.message };

    expect(await phone.account.uploads.failed()).toMatchObject([failed, failed]);
  });

  it('aren’t each sent to be refused', () => {
    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('are sent by themselves once there is room', async () => {
    moveClock(5 * 60_000);

    await phone.sync();

    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ files: 0 });
  });
});
