import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

export const PERIOD_NAMES = ['today', 'thisMonth', 'lastMonth', 'all'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

function formatPeriod(from: Date, to: Date) {
  return { from: format(from, 'yyyy-MM-dd'), to: format(to, 'yyyy-MM-dd') };
}

/** The preset date ranges, in the device's time zone. */
export function getPeriods(roomCreatedAt: string, now: Date) {
  const monthAgo = subMonths(now, 1);
  return {
    today: formatPeriod(now, now),
    thisMonth: formatPeriod(startOfMonth(now), endOfMonth(now)),
    lastMonth: formatPeriod(startOfMonth(monthAgo), endOfMonth(monthAgo)),
    all: formatPeriod(min([roomCreatedAt, now]), now),
  };
}
