import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useColors } from '../../core/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Text } from './Text';

interface Toast {
  text: string;
  variant?: 'success' | 'danger' | 'accent';
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Gives a function that tells the outcome of an action. */
export const useToast = () => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const needsReading = toast.variant === 'danger' || toast.action;
    const timer = setTimeout(() => setToast(undefined), needsReading ? 10_000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View aria-live="polite" style={[styles.area, { top: top + 68 }]}>
        {toast && (
          <View style={[styles.toast, { borderLeftColor: colors[toast.variant ?? 'success'] }]}>
            <Text variant="detail" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && (
              <Button variant="plain" size="compact" label={toast.action.label} onPress={act} />
            )}
            <IconButton
              icon={XIcon}
              label={t('common.dismiss')}
              onPress={() => setToast(undefined)}
            />
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      left: 16,
      right: 16,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      width: '100%',
      maxWidth: 460,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      paddingRight: 2,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.line,
      borderLeftWidth: 4,
      backgroundColor: colors.card,
      boxShadow: colors.floatShadow,
    },
    text: { flex: 1, paddingVertical: 14 },
  }),
);
