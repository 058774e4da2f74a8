import {
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { toDay } from '@plumlet/core/calendar/days';
import type { HealthReading } from '@plumlet/core/cycle/healthReadings';

import { daysCovered, MUCUS_BY_CODE, type HealthAccess, type HealthSource } from './HealthSource';

const FLOW = 'HKCategoryTypeIdentifierMenstrualFlow';
const MUCUS = 'HKCategoryTypeIdentifierCervicalMucusQuality';
const OVULATION_TEST = 'HKCategoryTypeIdentifierOvulationTestResult';
const TEMPERATURE = 'HKQuantityTypeIdentifierBasalBodyTemperature';

const FLOWS: Record<number, HealthReading['flow']> = {
  1: 'unspecified',
  2: 'light',
  3: 'medium',
  4: 'heavy',
  5: 'none',
};
const TEST_RESULTS: Record<number, HealthReading['ovulationTest']> = { 1: 'neg', 2: 'pos' };

const NO_LIMIT = 0;

async function readSamples(since: Date, limit: number): Promise<HealthReading[]> {
  const query = { filter: { date: { startDate: since } }, ascending: true, limit };
  const [flows, mucus, tests, temperatures] = await Promise.all([
    queryCategorySamples(FLOW, query),
    queryCategorySamples(MUCUS, query),
    queryCategorySamples(OVULATION_TEST, query),
    queryQuantitySamples(TEMPERATURE, { ...query, unit: 'degC' }),
  ]);
  return [
    ...flows.flatMap(({ startDate, endDate, value }) =>
      daysCovered(startDate, endDate).map((date) => ({ date, flow: FLOWS[value] })),
    ),
    ...mucus.map(({ startDate, value }) => ({
      date: toDay(startDate),
      mucus: MUCUS_BY_CODE[value],
    })),
    ...tests.map(({ startDate, value }) => ({
      date: toDay(startDate),
      ovulationTest: TEST_RESULTS[value],
    })),
    ...temperatures.map(({ startDate, quantity }) => ({ date: toDay(startDate), bbtC: quantity })),
  ];
}

/** HealthKit never says whether reading was allowed, so the only sign of it is a sample. */
async function checkAccess(): Promise<HealthAccess> {
  const samples = await readSamples(new Date(0), 1);
  return samples.length > 0 ? 'granted' : 'nothingFound';
}

export const healthKit: HealthSource = {
  name: 'Apple Health',
  async requestAccess() {
    if (!(await isHealthDataAvailableAsync())) return 'unavailable';
    const wasAnswered = await requestAuthorization({
      toRead: [FLOW, MUCUS, OVULATION_TEST, TEMPERATURE],
    });
    return wasAnswered ? checkAccess() : 'denied';
  },
  checkAccess,
  read: (since) => readSamples(since, NO_LIMIT),
};
