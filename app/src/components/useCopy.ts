import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from './ui';

export function useCopy() {
  const { t } = useTranslation();
  const toast = useToast();
  return async (text: string) => {
    const isCopied = await setStringAsync(text);
    toast(
      isCopied ? { text: t('common.copied') } : { variant: 'danger', text: t('common.unexpected') },
    );
  };
}
