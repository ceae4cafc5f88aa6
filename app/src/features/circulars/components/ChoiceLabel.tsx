import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, TriangleAlertIcon } from '../../../components/ui';
import { useColors } from '../../../core/theme';

interface Props {
  text: string;
  /** Undefined until the totals have loaded. */
  count: number | undefined;
  isUrgent: boolean;
}

/** The cells of a choice's row. With `isUrgent`, they are red while `count` is above 0. */
export function ChoiceLabel({ text, count, isUrgent }: Props) {
  const { t } = useTranslation();
  const { danger } = useColors();
  const hasAlert = isUrgent && Boolean(count);
  return (
    <>
      <Text variant="detail" tone={hasAlert ? 'danger' : 'ink'} bold={hasAlert} style={styles.text}>
        {text}
      </Text>
      {hasAlert && <TriangleAlertIcon size={16} color={danger} />}
      {count !== undefined && (
        <Text variant="detail" tone={hasAlert ? 'danger' : 'inkSecond'} bold>
          {t('circulars.number', { total: count })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
