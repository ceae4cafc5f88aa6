/** The rows of the timeline that are not messages. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Spinner, Text } from '../../../components/ui';
import { themed } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';

export function DayPill({ day }: { day: number }) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <Text variant="caption" tone="inkSecond">
          {dates.day(day)}
        </Text>
      </View>
    </View>
  );
}

export function UnreadLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <Text variant="caption" tone="accent" bold>
        {t('chat.newMessages')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** An end of the list: plain space, or the sign that there is more beyond it. */
export function PageEdge({ more }: { more?: { error: unknown; load: () => void } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!more) return <View style={styles.space} />;
  return (
    <View style={styles.row}>
      {more.error ? (
        <Button variant="plain" size="compact" label={t('chat.loadMore')} onPress={more.load} />
      ) : (
        <Spinner size="inline" />
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 12,
      paddingHorizontal: 14,
      paddingVertical: 8,
    },
    pill: {
      paddingHorizontal: 16,
      paddingVertical: 5,
      borderRadius: 999,
      backgroundColor: colors.field,
    },
    rule: { flex: 1, height: 1, backgroundColor: colors.accentLine },
    space: { height: 6 },
  }),
);
