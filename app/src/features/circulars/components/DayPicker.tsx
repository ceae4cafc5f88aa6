import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CIRCULAR_LIMITS } from '@kairan/contract';
import { ChevronLeftIcon, ChevronRightIcon, IconButton, Text } from '../../../components/ui';
import { useDates } from '../../../i18n/useDates';
import { OptionTile } from './OptionTile';

const DAYS_PER_WEEK = 7;
const LAST_WEEK_INDEX = Math.floor(CIRCULAR_LIMITS.deadlineDays / DAYS_PER_WEEK) - 1;

interface Props {
  /** Any timestamp on the selected day. */
  value: number;
  onChange: (value: number) => void;
}

/** Seven days at a time, starting today. */
export function DayPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const [today] = useState(Date.now);
  const [weekIndex, setWeekIndex] = useState(
    Math.max(Math.floor(differenceInCalendarDays(value, today) / DAYS_PER_WEEK), 0),
  );
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(today, weekIndex * DAYS_PER_WEEK + index),
  );

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('circulars.form.previousWeek')}
          disabled={weekIndex === 0}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
        <Text bold centered style={styles.cell}>
          {dates.day(value)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('circulars.form.nextWeek')}
          disabled={weekIndex >= LAST_WEEK_INDEX}
          onPress={() => setWeekIndex(weekIndex + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('circulars.form.date')} style={styles.row}>
        {days.map((day) => (
          <OptionTile
            key={day.getTime()}
            role="radio"
            aria-label={dates.day(day)}
            isChecked={isSameDay(day, value)}
            onPress={() => onChange(day.getTime())}
            style={styles.cell}
          >
            <Text variant="caption" tone="inkSecond">
              {dates.formatPattern(day, t('circulars.form.weekdayPattern'))}
            </Text>
            <Text variant="caption" bold centered>
              {dates.formatPattern(day, t('circulars.form.dayPattern'))}
            </Text>
          </OptionTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cell: { flex: 1 },
});
