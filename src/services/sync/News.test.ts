import { aCareEntry } from '@plumlet/core/test/builders';

import { readBackup } from '../journal/backup';
import { savePhotoMemory } from '../test/photoMemory';
import { onlyFor, proxyAnswering, TestPhone } from '../test/TestPhone';
import { News } from './News';

describe('an open app', () => {
  let owner, partner;
  beforeEach(async () => {
    owner = await new TestPhone(process.env.TEST_API_URL).startGarden();
    partner = await owner.addPartner();
  });

  /** Resolves once the phone has caught up, and waits for news. */
  async function open(phone) {
    const { sync } = phone.account;
    await new Promise((resolve) => {
      sync.news.on('journal', resolve);
      sync.start();
    });
    await sync.records();
  }

  const until = ({ account: { database } }, check) =>
    new Promise((resolve) => database.onChange(async () => (await check()) && resolve(true)));

  async function getsAnEntry() {
    const arrival = until(partner, async () => (await partner.all('careEntry')).length > 0);
    await owner.save('careEntry', aCareEntry());
    await owner.sync();
    return arrival;
  }

  it('gets the other parent’s entry unasked', async () => {
    await open(partner);

    expect(await getsAnEntry()).toBe(true);
  });

  it('gets it behind a proxy that won’t hold a request', async () => {
    partner.network = onlyFor('/sync/news', proxyAnswering(504));
    await open(partner);

    expect(await getsAnEntry()).toBe(true);
  });

  it('learns unasked that a photo has been backed up', async () => {
    await savePhotoMemory(owner);
    await owner.account.sync.records();
    await open(partner);
    const arrival = until(partner, async () => !(await readBackup(partner.account)).filesElsewhere);

    await owner.sync();

    expect(await arrival).toBe(true);
  });

  it('doesn’t take its own signing out for an expired session', async () => {
    await open(partner);
    const { state } = partner.session;
    const seen = [];
    state.subscribe(() => seen.push(state.get().wasExpired));
    const { api } = partner.account;
    partner.network = onlyFor('/auth/logout', (_request, send) =>
      send().finally(() => api.get('/sync/news').catch(() => {})),
    );

    await partner.session.signOut();

    expect(seen).toEqual([false]);
  });
});

describe('its request for news', () => {
  let news, signals;
  beforeEach(async () => {
    jest.useFakeTimers();
    signals = [];
    news = new News({
      get: (_route, { signal }) =>
        new Promise((_resolve, reject) => {
          signals.push(signal);
          signal.addEventListener('abort', reject);
        }),
    });
    news.start();
    await jest.advanceTimersByTimeAsync(1000);
  });
  afterEach(() => {
    news.stop();
    jest.useRealTimers();
  });

  const areOpen = () => signals.map(({ aborted }) => !aborted);

  it('ends when the app is left', async () => {
    news.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(areOpen()).toEqual([false]);
  });

  it('is replaced at once when the network changes', async () => {
    news.start();
    await jest.advanceTimersByTimeAsync(0);

    expect(areOpen()).toEqual([false, true]);
  });
});

it('asks for shorter waits once a proxy has cut one off', async () => {
  jest.useFakeTimers();
  const get = jest.fn(() => new Promise((_resolve, reject) => setTimeout(reject, 30_000)));
  const news = new News({ get });

  news.start();
  await jest.advanceTimersByTimeAsync(40_000);
  news.stop();
  jest.useRealTimers();

  expect(get.mock.calls.map(([, { params }]) => params.seconds)).toEqual([50, 25]);
});
