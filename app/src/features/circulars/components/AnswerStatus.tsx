import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircleCheckIcon, ClockIcon, Text } from '../../../components/ui';
import { useLinkStatus } from '../../../core/session';
import { useColors } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';

interface Props {
  /** Undefined while the answer is queued. */
  confirmedAt: string | undefined;
  isChangeable: boolean;
}

export function AnswerStatus({ confirmedAt, isChangeable }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dates = useDates();
  const isOffline = useLinkStatus() === 'offline';
  const StatusIcon = confirmedAt ? CircleCheckIcon : ClockIcon;
  const tone = confirmedAt ? 'success' : 'inkSecond';

  return (
    <View style={styles.status}>
      <StatusIcon size={15} color={colors[tone]} />
      <Text aria-live="polite" variant="small" tone={tone} style={styles.text}>
        {confirmedAt
          ? t(isChangeable ? 'circulars.card.answeredAt' : 'circulars.card.confirmedAt', {
              time: dates.exact(confirmedAt),
            })
          : t(isOffline ? 'circulars.card.queued' : 'circulars.card.sending')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
