import * as native from '@kingstinct/react-native-healthkit';

import { healthKit } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const morning = new Date(2025, 4, 1, 7);
const read = () => healthKit.read(new Date(2025, 0, 1));

function storeHolds(type, sample) {
  native.queryCategorySamples.mockImplementation(async (identifier) =>
    identifier.endsWith(type) ? [{ startDate: morning, endDate: morning, ...sample }] : [],
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  native.isHealthDataAvailableAsync.mockResolvedValue(true);
  native.requestAuthorization.mockResolvedValue(true);
  native.queryCategorySamples.mockResolvedValue([]);
  native.queryQuantitySamples.mockResolvedValue([]);
});

it('asks only to read', async () => {
  await healthKit.requestAccess();

  expect(native.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

it('takes any sample as a sign of access', async () => {
  storeHolds('MenstrualFlow', { value: 2 });

  expect(await healthKit.requestAccess()).toBe('granted');
});

it('finds nothing when reading was denied', async () => {
  expect(await healthKit.requestAccess()).toBe('nothingFound');
});

it('takes a cancelled question as denied', async () => {
  native.requestAuthorization.mockResolvedValue(false);

  expect(await healthKit.requestAccess()).toBe('denied');
});

it('is unavailable on a device without Health', async () => {
  native.isHealthDataAvailableAsync.mockResolvedValue(false);

  expect(await healthKit.requestAccess()).toBe('unavailable');
});

it('does not mistake a locked store for a refusal', async () => {
  native.queryCategorySamples.mockRejectedValue(new Error('Protected health data'));

  await expect(healthKit.checkAccess()).rejects.toThrow('Protected');
});

it.each([
  ['MenstrualFlow', 1, { flow: 'unspecified' }],
  ['MenstrualFlow', 2, { flow: 'light' }],
  ['MenstrualFlow', 5, { flow: 'none' }],
  ['CervicalMucusQuality', 4, { mucus: 'eggwhite' }],
  ['OvulationTestResult', 1, { ovulationTest: 'neg' }],
  ['OvulationTestResult', 2, { ovulationTest: 'pos' }],
  ['OvulationTestResult', 4, {}],
])('reads %s %i as %j', async (type, value, sign) => {
  storeHolds(type, { value });

  expect(await read()).toEqual([{ date: '2025-05-01', ...sign }]);
});

it('spreads one sample for a whole period over its days', async () => {
  storeHolds('MenstrualFlow', { value: 3, endDate: new Date(2025, 4, 3) });

  expect((await read()).map(({ date }) => date)).toEqual(['2025-05-01', '2025-05-02']);
});

it('reads temperatures in Celsius, whatever unit the phone prefers', async () => {
  native.queryQuantitySamples.mockImplementation(async (_, { unit }) => [
    { startDate: morning, quantity: unit === 'degC' ? 36.5 : 97.7 },
  ]);

  expect(await read()).toEqual([{ date: '2025-05-01', bbtC: 36.5 }]);
});
