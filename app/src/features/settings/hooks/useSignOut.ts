import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import { useAccount, useDeviceSession } from '../../../core/session';

export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useDeviceSession();
  const { outbox } = useAccount();

  return async () => {
    const count = Object.keys(outbox.store.getState()).length;
    const agreed = await confirm({
      title: t('settings.signOut.question'),
      text: count ? t('settings.signOut.unsent', { count }) : t('settings.signOut.consequence'),
      confirmLabel: t('settings.signOut.action'),
      danger: true,
    });
    if (agreed) await session.signOut();
  };
}
