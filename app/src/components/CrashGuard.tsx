import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, TriangleAlertIcon } from './ui';

function WayBack({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = navigation.canGoBack()
    ? { label: t('common.back'), onPress: () => navigation.goBack() }
    : { label: t('common.retry'), onPress: resetErrorBoundary };
  return <EmptyState icon={TriangleAlertIcon} text={t('common.crashed')} action={action} />;
}

/** Keeps a fault to one screen. Drafts and the outbox live outside React, so they survive it. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={WayBack}>{children}</ErrorBoundary>;
}
