import * as native from 'react-native-health-connect';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
}));

const inMay = (day) => new Date(2025, 4, day, 7).toISOString();
const read = () => healthConnect.read(new Date(2025, 0, 1));
const datesRead = async () => (await read()).map(({ date }) => date);

/** Allows one type alone, and gives each of its records a page of its own. */
function storeHolds(recordType, ...records) {
  native.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
  native.readRecords.mockImplementation(async (type, { pageToken = '0' }) => {
    if (type !== recordType) throw new Error('SecurityException');
    const page = Number(pageToken);
    return {
      records: [{ time: inMay(1), zoneOffset: null, ...records[page] }],
      pageToken: page + 1 < records.length ? String(page + 1) : null,
    };
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getSdkStatus.mockResolvedValue(3);
  native.initialize.mockResolvedValue(true);
  native.requestPermission.mockResolvedValue([]);
  native.getGrantedPermissions.mockResolvedValue([]);
});

it('asks only to read', async () => {
  await healthConnect.requestAccess();

  const [permissions] = native.requestPermission.mock.lastCall;
  expect(new Set(permissions.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
});

it('has access when one type is allowed', async () => {
  storeHolds('OvulationTest');

  expect(await healthConnect.requestAccess()).toBe('granted');
});

it('is denied when the question is refused or dismissed', async () => {
  expect(await healthConnect.requestAccess()).toBe('denied');
});

it('is unavailable until Health Connect is installed', async () => {
  native.getSdkStatus.mockResolvedValue(2);

  expect(await healthConnect.requestAccess()).toBe('unavailable');
});

it('passes on a failed read', async () => {
  storeHolds('OvulationTest');
  native.readRecords.mockRejectedValue(new Error('Rate limited'));

  await expect(read()).rejects.toThrow('Rate limited');
});

it.each([
  ['MenstruationFlow', { flow: 0 }, { flow: 'unspecified' }],
  ['MenstruationFlow', { flow: 3 }, { flow: 'heavy' }],
  ['CervicalMucus', { appearance: 3 }, { mucus: 'creamy' }],
  ['CervicalMucus', { appearance: 6 }, {}],
  ['OvulationTest', { result: 1 }, { ovulationTest: 'pos' }],
  ['OvulationTest', { result: 2 }, {}],
  ['OvulationTest', { result: 3 }, { ovulationTest: 'neg' }],
  ['BasalBodyTemperature', { temperature: { inCelsius: 36.5 } }, { bbtC: 36.5 }],
])('reads %s %j as %j', async (type, record, sign) => {
  storeHolds(type, record);

  expect(await read()).toEqual([{ date: '2025-05-01', ...sign }]);
});

it('reads every page', async () => {
  storeHolds('MenstruationFlow', { time: inMay(1) }, { time: inMay(2) });

  expect(await datesRead()).toEqual(['2025-05-01', '2025-05-02']);
});

it('spreads a period over its days', async () => {
  storeHolds('MenstruationPeriod', { startTime: inMay(1), endTime: inMay(2) });

  expect(await datesRead()).toEqual(['2025-05-01', '2025-05-02']);
});

it('dates a record by the place where it was noted', async () => {
  storeHolds('MenstruationFlow', {
    time: '2025-04-30T22:00:00Z',
    zoneOffset: { totalSeconds: 9 * 3600 },
  });

  expect(await datesRead()).toEqual(['2025-05-01']);
});
