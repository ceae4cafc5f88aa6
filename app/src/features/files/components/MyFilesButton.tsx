import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RefusalBody } from '@kairan/contract';
import { Button } from '../../../components/ui';

export function isResolvedInMyFiles({ code }: RefusalBody): boolean {
  return code === 'storage_full' || code === 'too_many_unsent_uploads';
}

export function MyFilesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      size="compact"
      label={t('files.own.title')}
      onPress={() => navigation.navigate('MyFiles')}
    />
  );
}
