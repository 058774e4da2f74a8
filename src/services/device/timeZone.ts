import { engineOffset, type UtcOffset } from '@plumlet/core/calendar/localClock';
import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

const systemZone = () => getCalendars()[0].timeZone;

/** Hermes's `Date` keeps the zone that the app was launched in. This offset follows the phone. */
export function travellingOffset(): UtcOffset {
  let zone = systemZone();
  let offset = engineOffset;
  return (date) => {
    if (zone !== systemZone()) {
      zone = systemZone();
      offset = offsetOfSystemClock();
    }
    return offset(date);
  };
}

/** Hermes leaves `Intl` to the system, so a new formatter is in the zone that the phone is in now. */
function offsetOfSystemClock(): UtcOffset {
  const clock = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return (date) => {
    const numbers = clock.format(date).match(/\d+/g) ?? [];
    const [month = NaN, day, year = NaN, hour, minute] = numbers.map(Number);
    const onClock = Date.UTC(year, month - 1, day, hour, minute);
    // The clock leaves out the seconds, which rounding up puts back.
    return Math.ceil((onClock - date.getTime()) / millisecondsInMinute);
  };
}
