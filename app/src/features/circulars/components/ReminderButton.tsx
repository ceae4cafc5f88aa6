import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';
import { CIRCULAR_LIMITS, type CircularBoard } from '@kairan/contract';
import { BellRingIcon, Button, Text } from '../../../components/ui';
import { useDates } from '../../../i18n/useDates';
import { countOutstanding } from '../boardRows';
import { useReminder } from '../hooks/useBoard';

interface Props {
  board: CircularBoard;
  /** False for `reminderIntervalMs` after each reminder. */
  isAllowed: boolean;
}

export function ReminderButton({ board, isAllowed }: Props) {
  const { t } = useTranslation();
  const { clock } = useDates();
  const reminder = useReminder(board.message);

  function formatCooldown(remindedAt: string) {
    const allowedAt = Date.parse(remindedAt) + CIRCULAR_LIMITS.reminderIntervalMs;
    const nextTime = clock(roundToNearestMinutes(allowedAt, { roundingMethod: 'ceil' }));
    return t('circulars.reminder.cooldown', { time: clock(remindedAt), nextTime });
  }

  return (
    <>
      <Button
        icon={BellRingIcon}
        label={t('circulars.reminder.action')}
        busy={reminder.isPending}
        disabled={!isAllowed}
        onPress={() => reminder.mutate()}
      />
      <Text variant="caption" tone="inkSecond" centered>
        {!isAllowed && board.remindedAt
          ? formatCooldown(board.remindedAt)
          : t('circulars.reminder.hint', { count: countOutstanding(board) })}
      </Text>
    </>
  );
}
