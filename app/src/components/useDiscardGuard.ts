import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from './ui';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. Call the returned
 * `disableGuard` after a successful save, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discardChanges.question'),
      text: t('common.discardChanges.consequence'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (!isDisabled.current) {
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const preventUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  return {
    disableGuard() {
      isDisabled.current = true;
    },
  };
}
