import { readFile, writeFile } from 'node:fs/promises';

import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { sharedServer } from '../../../server/test/testServer';
import { onlyOnThisPhone } from '../session/onlyOnThisPhone';
import { savePhotoMemory } from '../test/photoMemory';
import { onlyFor, proxyAnswering, TestPhone } from '../test/TestPhone';

const server = sharedServer();

let phone;
beforeEach(async () => {
  phone = await new TestPhone(server.url).startGarden();
});

it('rejects no change on a proxy’s 413', async () => {
  await phone.save('memory', aMemory());
  await phone.trySync(proxyAnswering(413));

  await phone.sync();

  expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0 });
});

it('splits a push that is too large for a proxy', async () => {
  for (const ml of [10, 20, 30]) await phone.save('careEntry', aCareEntry({ ml }));
  const passesOneAtATime = (request, send) =>
    JSON.parse(request.data).changes.length > 1 ? proxyAnswering(413)(request) : send();

  await phone.trySync(onlyFor('/sync/push', passesOneAtATime));

  expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 0 });
});

describe('a change that is too large for a proxy by itself', () => {
  const passesShortOnes = onlyFor('/sync/push', (request, send) =>
    request.data.length > 5000 ? proxyAnswering(413)(request) : send(),
  );
  beforeEach(() => phone.save('memory', aMemory({ text: 'Long. '.repeat(1000) })));

  it('holds up no other', async () => {
    await phone.save('careEntry', aCareEntry());

    await phone.trySync(passesShortOnes);

    expect(await onlyOnThisPhone(phone.account)).toMatchObject({ entries: 1 });
  });

  it('doesn’t stop the pull', async () => {
    const tablet = await phone.anotherPhone();
    await tablet.save('careEntry', aCareEntry());
    await tablet.sync();

    await phone.trySync(passesShortOnes);

    expect(await phone.all('careEntry')).toHaveLength(1);
  });

  it('is given as the reason that the backup waits', async () => {
    await phone.trySync(passesShortOnes);

    expect(phone.account.sync.recordsFailure.get().message).toMatch('won’t pass on this much');
  });
});

it('stays signed in on a proxy’s 401', async () => {
  await phone.trySync(proxyAnswering(401));

  expect(phone.session.state.get().status).toBe('signedIn');
});

it('doesn’t take a proxy’s 200 for a finished upload', async () => {
  await savePhotoMemory(phone);

  await phone.trySync(onlyFor('/media', proxyAnswering(200)));

  expect(await onlyOnThisPhone(phone.account)).toMatchObject({ files: 1 });
});

describe('a photo from another phone', () => {
  let id, tablet;
  beforeEach(async () => {
    id = await savePhotoMemory(phone);
    await phone.sync();
    tablet = await phone.anotherPhone();
  });

  it('isn’t stored when a proxy’s page comes in its place', async () => {
    tablet.network = proxyAnswering(200);

    await expect(tablet.account.media.uriOf(id, 'photo')).rejects.toThrow(
      'Something else answered',
    );

    expect(tablet.mediaFiles()).toEqual([`${id}.thumb.jpg`]);
  });

  it('replaces the page that an earlier app stored', async () => {
    const file = await tablet.account.media.uriOf(id, 'photo');
    const photo = await readFile(file);
    await writeFile(file, '<html>Welcome</html>');

    expect(await readFile(await tablet.account.media.uriOf(id, 'photo'))).toEqual(photo);
  });
});

it('keeps an only copy that doesn’t look like a photo', async () => {
  const id = await savePhotoMemory(phone);
  const file = await phone.account.media.uriOf(id, 'photo');
  await writeFile(file, 'damaged at the start');

  await phone.account.media.uriOf(id, 'photo').catch(() => {});
  await phone.sync();

  expect(await readFile(file, 'utf8')).toBe('damaged at the start');
});
