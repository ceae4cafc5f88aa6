import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components';
import { EmptyState, ShieldIcon } from '../../../components/ui';
import { useMe } from '../../../core/session';

/** Replaces `Screen` with a refusal for a member, including one who is demoted while it is open. */
export function withAdminGuard<Props extends object>(Screen: ComponentType<Props>) {
  return function AdminGuard(props: Props) {
    const { t } = useTranslation();
    if (useMe().role === 'admin') return <Screen {...props} />;
    return (
      <Page title={t('admin.title')}>
        <EmptyState icon={ShieldIcon} text={t('admin.adminsOnly')} />
      </Page>
    );
  };
}
