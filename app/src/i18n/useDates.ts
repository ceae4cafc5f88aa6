/** Times in the device's zone, written as each language writes them. */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { useTranslation } from 'react-i18next';

type Moment = string | number | Date;

const daysAgo = (moment: Moment) => differenceInCalendarDays(Date.now(), moment);

export function useDates() {
  const { t, i18n } = useTranslation();
  const write = (moment: Moment, pattern: string) =>
    format(moment, pattern, { locale: i18n.language === 'ja' ? ja : enUS });

  const clock = (moment: Moment) => write(moment, t('common.dates.clock'));
  const date = (moment: Moment) =>
    write(moment, t(isThisYear(moment) ? 'common.dates.short' : 'common.dates.shortWithYear'));

  return {
    clock,
    formatPattern: write,

    /** For a list's row: 14:32, Yesterday, Mon, 28 Dec. */
    brief(moment: Moment) {
      const days = daysAgo(moment);
      if (days <= 0) return clock(moment);
      if (days === 1) return t('common.dates.yesterday');
      return days < 7 ? write(moment, t('common.dates.weekday')) : date(moment);
    },

    /** The time, with its date unless that is today. */
    exact: (moment: Moment) =>
      daysAgo(moment) === 0 ? clock(moment) : `${date(moment)} ${clock(moment)}`,

    day(moment: Moment) {
      const days = daysAgo(moment);
      if (days === 0) return t('common.dates.today');
      if (days === 1) return t('common.dates.yesterday');
      return write(moment, t(isThisYear(moment) ? 'common.dates.day' : 'common.dates.dayWithYear'));
    },
  };
}
