/** The ways in which waiting and failure are shown. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@kairan/contract';
import { reasonOf } from '../i18n/reasons';
import { CircleAlertIcon, CloudOffIcon, EmptyState, Notice, Spinner, useToast } from './ui';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Data if there is any, even while a newer answer is slow or fails; otherwise a spinner or why not. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  return (
    <EmptyState
      icon={isRefusal(error, 'unreachable') ? CloudOffIcon : CircleAlertIcon}
      text={reasonOf(t, error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

/** For a form: why it was not accepted. */
export function FailureNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Notice variant="danger" text={reasonOf(t, error)} /> : null;
}

/** For an action without a form: a mutation's `onError`. */
export function useFailureToast() {
  const { t } = useTranslation();
  const toast = useToast();
  return (error: unknown) => toast({ variant: 'danger', text: reasonOf(t, error) });
}
