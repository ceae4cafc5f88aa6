import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronRightIcon,
  ClipboardCheckIcon,
  IconTile,
  Text,
  Touchable,
} from '../../../components/ui';
import { usePendingCirculars } from '../../../core/circulars/usePendingCirculars';
import { summaryOf } from '../../../core/naming';
import { themed, useColors } from '../../../core/theme';
import { useOpenFromHome } from '../../../shared/routes';

/** The number of unanswered circulars and the newest one's text. Renders nothing without any. */
export function PendingCircularsStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useColors();
  const openFromHome = useOpenFromHome();
  const messages = usePendingCirculars().data ?? [];
  const [newestMessage] = messages;
  if (!newestMessage) return null;

  return (
    <Touchable role="button" onPress={() => openFromHome('PendingCirculars')} style={styles.strip}>
      <IconTile icon={ClipboardCheckIcon} variant="filled" round />
      <View style={styles.labels}>
        <Text variant="detail" tone="accent" bold>
          {t('circulars.pending.count', { count: messages.length })}
        </Text>
        <Text variant="small" tone="inkSecond" numberOfLines={1}>
          {summaryOf(t, newestMessage)}
        </Text>
      </View>
      <ChevronRightIcon size={18} color={accent} />
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      marginHorizontal: 16,
      marginTop: 12,
      padding: 12,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.mark,
      backgroundColor: colors.accentTint,
    },
    labels: { flex: 1 },
  }),
);
