import { aCareEntry, aMemory } from '@plumlet/core/test/builders';

import { anEdit, Caller } from '../test/Caller';
import { PASSWORD } from '../test/testServer';
import { restorableServer } from './test/restorableServer';

const server = restorableServer();

let owner, partner;
beforeEach(async () => {
  ({ owner, partner } = await server.aFamily());
});

const restoreWithoutTheStep = () => server.restore(() => {});
const isSignedIn = async (user) => (await user.get('/sync/pull')).status === 200;
const pushWith = (user, since) => user.post('/sync/push', { changes: [], since });
const ledgerLength = async () => (await server.dependencies.files.list('ledger')).length;

async function signInAgain({ email }) {
  const { body } = await server.signedOut().post('/auth/login', { email, password: PASSWORD });
  return new Caller(server.url, body);
}

describe('a database that the ledger is ahead of', () => {
  beforeEach(async () => {
    const memory = await owner.write('memory', aMemory());
    await server.backUp();
    await owner.push(anEdit(memory, { private: true }));
  });

  it('gets the restore step as the server starts', async () => {
    await restoreWithoutTheStep();

    expect(await (await signInAgain(partner)).sees('memory')).toEqual([]);
  });

  describe('swapped in under two running instances', () => {
    let replies, entriesBefore;
    beforeEach(async () => {
      const other = await server.anotherInstance();
      entriesBefore = await ledgerLength();
      await server.swapDatabase();
      const pullFrom = ({ url }) => new Caller(url, partner).get('/sync/pull');
      replies = await Promise.all([server, other, server, other].map(pullFrom)).finally(other.stop);
    });

    it('answers no request before the step', () => {
      expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
    });

    it('gets the step once', async () => {
      expect(await ledgerLength()).toBe(entriesBefore + 1);
    });
  });
});

describe('a database that only a cursor is ahead of', () => {
  let cursor;
  beforeEach(async () => {
    await server.backUp();
    await owner.write('careEntry', aCareEntry());
    ({ cursor } = await owner.pull());
    await restoreWithoutTheStep();
  });

  it('gets the step when that cursor comes with a pull', async () => {
    await owner.pull(cursor);

    expect(await (await signInAgain(owner)).pull(cursor)).toMatchObject({ restored: true });
  });

  it('gets the step when that cursor comes with a push', async () => {
    await pushWith(owner, cursor);

    expect(await isSignedIn(partner)).toBe(false);
  });

  it('gets the step though another phone has since written past that cursor', async () => {
    await partner.write('careEntry', aCareEntry());
    await partner.write('careEntry', aCareEntry());

    await owner.pull(cursor);

    expect(await isSignedIn(partner)).toBe(false);
  });
});

it('signs nobody out when the database is swapped for a copy that lacks nothing', async () => {
  await owner.write('careEntry', aCareEntry());
  const { cursor } = await owner.pull();
  await server.backUp();

  await server.swapDatabase();

  expect(await owner.pull(cursor)).toMatchObject({ changes: [], restored: false });
});

describe.each([
  ['of today’s format', (cursor) => cursor],
  ['of format 1', (cursor) => cursor.replace(/~.*/, '')],
])('a cursor %s whose revisions are made up', (_, inFormat) => {
  let madeUp, entry;
  beforeEach(async () => {
    entry = await owner.write('careEntry', aCareEntry());
    madeUp = inFormat((await owner.pull()).cursor.replace(/\.\d+(?=[_~])/g, '.999'));
  });

  it('signs nobody out', async () => {
    await owner.pull(madeUp);

    expect(await isSignedIn(partner)).toBe(true);
  });

  it('pulls from the start', async () => {
    expect(await owner.pull(madeUp)).toMatchObject({ restored: true, changes: [{ id: entry.id }] });
  });

  it('can’t push until it has pulled', async () => {
    expect((await pushWith(owner, madeUp)).body.code).toBe('pull_first');
  });
});
