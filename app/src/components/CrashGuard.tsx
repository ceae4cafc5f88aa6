import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, TriangleAlertIcon } from './ui';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.fallback}>
      <View>
        <EmptyState
          icon={TriangleAlertIcon}
          text={t('common.crashed')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </View>
      {navigation.canGoBack() && (
        <Button variant="plain" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </View>
  );
}

/** Confines a render error to one screen. Drafts and the outbox are stored outside React. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
