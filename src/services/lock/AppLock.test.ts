import { AppLock } from './AppLock';

/** A lock as the app launches, with the phone answering each prompt with `verdict`. */
async function launch({ isOn = true, verdict = 'confirmed' } = {}) {
  let stored = isOn ? 'on' : null;
  const services = {
    biometrics: { confirmOwner: jest.fn(async () => verdict) },
    secrets: {
      get: async () => stored,
      set: async (_name, value) => void (stored = value),
      remove: async () => void (stored = null),
    },
  };
  const lock = new AppLock(services);
  await lock.load();
  return { lock, services, prompt: services.biometrics.confirmOwner };
}

/** An open journal, in the hands of someone whom the phone doesn't know. */
async function handedToAStranger() {
  const { lock, prompt } = await launch();
  await lock.onAppState('active');
  prompt.mockResolvedValue('notConfirmed');
  return lock;
}

afterEach(() => jest.useRealTimers());

it('is locked at launch', async () => {
  expect((await launch()).lock.state.get()).toBe('locked');
});

it('is locked when its setting can’t be read', async () => {
  const { lock, services } = await launch({ isOn: false });
  services.secrets.get = () => Promise.reject(new Error('The keychain is busy'));

  await lock.load();

  expect(lock.state.get()).toBe('locked');
});

it.each([
  ['confirmed', 'open'],
  ['notConfirmed', 'locked'],
  ['noPasscode', 'open'],
])('answers the verdict %s by being %s', async (verdict, state) => {
  const { lock } = await launch({ verdict });

  await lock.onAppState('active');

  expect(lock.state.get()).toBe(state);
});

it('stays locked when the prompt breaks', async () => {
  const { lock, prompt } = await launch();
  prompt.mockRejectedValue(new Error('No activity'));

  await lock.unlock();

  expect(lock.state.get()).toBe('locked');
});

it('stays locked when the app is left before the answer comes', async () => {
  const { lock } = await launch();

  await Promise.all([lock.unlock(), lock.onAppState('background')]);

  expect(lock.state.get()).toBe('locked');
});

it('doesn’t ask again when its own prompt is dismissed', async () => {
  const { lock, prompt } = await launch({ verdict: 'notConfirmed' });

  for (const appState of ['active', 'inactive', 'active']) await lock.onAppState(appState);

  expect(prompt).toHaveBeenCalledTimes(1);
});

it.each([
  [['inactive'], 'covered'],
  [['inactive', 'active'], 'open'],
  [['inactive', 'background', 'inactive', 'active'], 'locked'],
])('follows the app through %j by being %s', async (appStates, state) => {
  const lock = await handedToAStranger();

  for (const appState of appStates) await lock.onAppState(appState);

  expect(lock.state.get()).toBe(state);
});

it.each([
  [1, 'open'],
  [3, 'locked'],
])('comes back from %d minutes in a picker %s', async (minutes, state) => {
  jest.useFakeTimers();
  const lock = await handedToAStranger();

  await lock.onAppState('background', true);
  jest.advanceTimersByTime(minutes * 60_000);
  await lock.onAppState('active');

  expect(lock.state.get()).toBe(state);
});

it('never locks while it is off', async () => {
  const { lock } = await launch({ isOn: false });

  await lock.onAppState('background');

  expect(lock.state.get()).toBe('off');
});

it('can’t be turned on without a passcode on the phone', async () => {
  const { lock } = await launch({ isOn: false, verdict: 'noPasscode' });

  await expect(lock.turnOn()).rejects.toThrow('screen lock');
});

it('can’t be turned off by a stranger', async () => {
  const lock = await handedToAStranger();

  await lock.turnOff();

  expect(lock.state.get()).toBe('open');
});

it('stays off at the next launch once its owner turns it off', async () => {
  const { lock } = await launch();

  await lock.turnOff();
  await lock.load();

  expect(lock.state.get()).toBe('off');
});
