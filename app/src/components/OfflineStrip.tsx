import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount, useLinkStatus } from '../core/session';
import { themed, useColors } from '../core/theme';
import { useSettled } from '../shared/useSettled';
import { Text, Touchable, WifiOffIcon } from './ui';

/** A break shorter than this is not worth moving the screen for. */
const SHOW_AFTER_MS = 700;

export function OfflineStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useColors();
  const { link } = useAccount();
  const isOffline = useLinkStatus() === 'offline';
  const hasLasted = useSettled(isOffline, SHOW_AFTER_MS);
  if (!isOffline || !hasLasted) return null;

  return (
    <View role="status" style={styles.strip}>
      <WifiOffIcon size={15} color={onFill} />
      <Text variant="small" tone="onFill" style={styles.text}>
        {t('common.offline')}
      </Text>
      <Touchable role="button" hitSlop={6} onPress={link.reconnect} style={styles.retry}>
        <Text variant="small" tone="onFill" bold>
          {t('common.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 16,
      backgroundColor: colors.strip,
    },
    text: { flex: 1 },
    retry: { minHeight: 32, justifyContent: 'center', paddingHorizontal: 16 },
  }),
);
