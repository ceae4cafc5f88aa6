import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useColors } from '../../core/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Toast {
  text: string;
  /** Renders the toast as a notification: `title` above a preview of `text`, both pressable. */
  link?: { title: string; onPress: () => void };
  variant?: 'success' | 'danger' | 'accent';
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** The rendered toast, which an `Overlay` repeats above its content. */
export const ToastElementContext = createContext<ReactNode>(null);

/** Gives a function that tells the outcome of an action. */
export const useToast = () => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    const { text, variant, action, link } = toast;
    AccessibilityInfo.announceForAccessibility(link ? `${link.title}, ${text}` : text);
    const timeoutMs = variant === 'danger' || action || link ? 10_000 : 3500;
    const timer = setTimeout(() => setToast(undefined), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress(target: Toast['action'] | Toast['link']) {
    setToast(undefined);
    target?.onPress();
  }

  // Under the header, a toast that offers Undo would cover the next row of the list.
  const position = toast?.action ? { bottom: bottom + 88 } : { top: top + 68 };
  const toastElement = (
    <View aria-live="polite" style={[styles.area, position]}>
      {toast && (
        <View style={[styles.toast, { borderLeftColor: colors[toast.variant ?? 'success'] }]}>
          {toast.link ? (
            <Touchable role="link" onPress={() => handlePress(toast.link)} style={styles.link}>
              <Text variant="detail" bold numberOfLines={1}>
                {toast.link.title}
              </Text>
              <Text variant="detail" numberOfLines={2}>
                {toast.text}
              </Text>
            </Touchable>
          ) : (
            <Text variant="detail" style={styles.text}>
              {toast.text}
            </Text>
          )}
          {toast.action && (
            <Button
              variant="plain"
              size="compact"
              label={toast.action.label}
              onPress={() => handlePress(toast.action)}
            />
          )}
          <IconButton
            icon={XIcon}
            label={t('common.dismiss')}
            onPress={() => setToast(undefined)}
          />
        </View>
      )}
    </View>
  );
  return (
    <ToastContext value={setToast}>
      <ToastElementContext value={toastElement}>{children}</ToastElementContext>
      {toastElement}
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
      paddingRight: 2,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.line,
      borderLeftWidth: 4,
      backgroundColor: colors.card,
      boxShadow: colors.floatShadow,
    },
    text: { flex: 1, paddingLeft: 14, paddingVertical: 14 },
    link: { flex: 1, paddingLeft: 14, paddingVertical: 10, borderRadius: 8 },
  }),
);
