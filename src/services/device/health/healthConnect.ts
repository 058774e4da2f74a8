import { toDay, type Day } from '@plumlet/core/calendar/days';
import type { HealthReading } from '@plumlet/core/cycle/healthReadings';
import { addSeconds } from 'date-fns/addSeconds';
import { parseISO } from 'date-fns/parseISO';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import { onSystemScreen } from '../systemScreens';
import { daysCovered, MUCUS_BY_CODE, type HealthAccess, type HealthSource } from './HealthSource';

const CYCLE_TYPES = [
  'MenstruationFlow',
  'MenstruationPeriod',
  'CervicalMucus',
  'OvulationTest',
  'BasalBodyTemperature',
] as const;
type CycleType = (typeof CYCLE_TYPES)[number];

const FLOWS: Record<number, HealthReading['flow']> = {
  0: 'unspecified',
  1: 'light',
  2: 'medium',
  3: 'heavy',
};
const TEST_RESULTS: Record<number, HealthReading['ovulationTest']> = { 1: 'pos', 3: 'neg' };

/** What the native side sends for a period. The library's types wrongly give it one `time`. */
interface Period {
  startTime: string;
  endTime: string;
}

const connect = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

/** Each type is allowed on its own, and reading one that isn't throws. */
async function allowedTypes(): Promise<CycleType[]> {
  const granted = await getGrantedPermissions();
  return CYCLE_TYPES.filter((type) => granted.some(({ recordType }) => recordType === type));
}

async function checkAccess(): Promise<HealthAccess> {
  if (!(await connect())) return 'unavailable';
  return (await allowedTypes()).length > 0 ? 'granted' : 'denied';
}

async function readAllPages<Type extends CycleType>(type: Type, since: Date) {
  const timeRangeFilter = { operator: 'after', startTime: since.toISOString() } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter, ascendingOrder: true, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** The day where it was noted, when the record says where that was. */
function dateOf({
  time,
  zoneOffset,
}: {
  time: string;
  zoneOffset?: { totalSeconds: number };
}): Day {
  if (!zoneOffset) return toDay(parseISO(time));
  return addSeconds(parseISO(time), zoneOffset.totalSeconds).toISOString().slice(0, 10);
}

async function read(since: Date): Promise<HealthReading[]> {
  const allowed = await allowedTypes();
  const recordsOf = async <Type extends CycleType>(type: Type) =>
    allowed.includes(type) ? readAllPages(type, since) : [];

  const periods = (await recordsOf('MenstruationPeriod')) as unknown as Period[];
  const flows = await recordsOf('MenstruationFlow');
  const mucus = await recordsOf('CervicalMucus');
  const tests = await recordsOf('OvulationTest');
  const temperatures = await recordsOf('BasalBodyTemperature');
  return [
    ...periods
      .flatMap(({ startTime, endTime }) => daysCovered(parseISO(startTime), parseISO(endTime)))
      .map((date) => ({ date, flow: 'unspecified' as const })),
    ...flows.map((record) => ({ date: dateOf(record), flow: FLOWS[record.flow ?? 0] })),
    ...mucus.map((record) => ({
      date: dateOf(record),
      mucus: MUCUS_BY_CODE[record.appearance ?? 0],
    })),
    ...tests.map((record) => ({
      date: dateOf(record),
      ovulationTest: TEST_RESULTS[record.result],
    })),
    ...temperatures.map((record) => ({ date: dateOf(record), bbtC: record.temperature.inCelsius })),
  ];
}

export const healthConnect: HealthSource = {
  name: 'Health Connect',
  async requestAccess() {
    if (!(await connect())) return 'unavailable';
    await onSystemScreen(
      requestPermission([
        ...CYCLE_TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
        // Without this, only the last 30 days can be read.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]),
    );
    return checkAccess();
  },
  checkAccess,
  read,
};
