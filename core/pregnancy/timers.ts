import { plusDays, type Day } from '../calendar/days';

/**
 * A kick count or contraction from before this day was left without an end, and no longer runs.
 * Otherwise one from a pregnancy that ended would still be going in the next.
 */
export const firstDayOfRunningTimers = (today: Day): Day => plusDays(today, -1);
