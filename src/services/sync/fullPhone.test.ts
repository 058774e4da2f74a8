import { aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { NO_FILTERS, searchStories } from '../journal/search';
import { problemText } from '../problemText';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { fillUp } from '../test/faults';
import { savePhotoMemory } from '../test/photoMemory';
import { online, onlyFor, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});
afterEach(() => jest.restoreAllMocks());

it('opens its journal', async () => {
  await savePhotoMemory(phone);

  await fillUp(phone);

  expect(await phone.all('memory')).toHaveLength(1);
});

it('searches words that it has yet to index', async () => {
  await phone.save('memory', aMemory({ text: 'Zoë laughed' }));
  await phone.save('memory', aMemory({ text: 'A quiet day' }));
  await fillUp(phone);

  const found = await searchStories(
    phone.account.database,
    { ...NO_FILTERS, terms: ['zoe'] },
    { limit: 9 },
  );

  expect(found).toMatchObject([{ data: { text: 'Zoë laughed' } }]);
});

it('says why it can’t save', async () => {
  await fillUp(phone);

  expect(await phone.save('memory', aMemory()).catch(problemText)).toMatch('This phone is full');
});

describe('with a memory that was saved twice', () => {
  beforeEach(async () => {
    const id = await phone.save('memory', aMemory({ text: 'Splash' }));
    await phone.account.records.update('memory', id, { title: 'Bath time' });
  });

  it('backs up both saves', async () => {
    await fillUp(phone);

    await phone.account.sync.backUp();

    const tablet = await phone.anotherPhone();
    expect(await tablet.all('memory')).toMatchObject([{ title: 'Bath time', text: 'Splash' }]);
  });

  it('makes no copy by sending them again after a restart', async () => {
    await fillUp(phone);
    await phone.account.sync.backUp();

    await phone.restart();
    await phone.account.sync.backUp();

    const tablet = await phone.anotherPhone();
    expect(await tablet.all('memory')).toMatchObject([{ title: 'Bath time' }]);
  });
});

describe('with three unsent photos', () => {
  let makeRoom;
  beforeEach(async () => {
    for (let count = 0; count < 3; count++) await savePhotoMemory(phone);
    makeRoom = await fillUp(phone);
    await phone.account.sync.backUp();
  });

  it('uploads them all', async () => {
    expect((await phone.anotherPhone()).mediaFiles()).toHaveLength(3);
  });

  it('knows that they are backed up', async () => {
    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0, files: 0 });
  });

  it('uploads only the first again after a restart', async () => {
    const upload = jest.fn(online);
    await phone.restart();

    await phone.trySync(onlyFor('/media', upload));

    expect(upload).toHaveBeenCalledTimes(1);
  });

  it('crosses everything off once there is room', async () => {
    await makeRoom();

    await phone.sync();

    await phone.restart();
    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0, files: 0 });
  });
});
