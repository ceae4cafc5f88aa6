import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ui';
import { useAccount, useDeviceSession } from '../../../core/session';

export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useDeviceSession();
  const { outbox, answerQueue } = useAccount();

  return async () => {
    const messageCount = Object.keys(outbox.store.getState()).length;
    const answerCount = answerQueue.countUnsentAnswers();
    const warnings = [
      answerCount > 0 && t('circulars.unsentAtSignOut', { count: answerCount }),
      messageCount > 0
        ? t('settings.signOut.unsent', { count: messageCount })
        : t('settings.signOut.consequence'),
    ];
    const isConfirmed = await confirm({
      title: t('settings.signOut.question'),
      text: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.signOut.action'),
      danger: true,
    });
    if (isConfirmed) await session.signOut();
  };
}
