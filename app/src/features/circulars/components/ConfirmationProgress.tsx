import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircularTotals } from '@kairan/contract';
import { ProgressBar, Text } from '../../../components/ui';

interface Props {
  counts: Pick<CircularTotals, 'confirmedCount' | 'recipientCount'>;
}

export function ConfirmationProgress({ counts: { confirmedCount, recipientCount } }: Props) {
  const { t } = useTranslation();
  const label = t('circulars.progress', { confirmedCount, recipientCount });
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} value={confirmedCount / Math.max(recipientCount, 1)} />
      <Text variant="small" tone="inkSecond">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
});
