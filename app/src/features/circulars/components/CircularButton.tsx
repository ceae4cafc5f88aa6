import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ClipboardCheckIcon, IconButton } from '../../../components/ui';

interface Props {
  roomId: string;
  /** Whether the room's draft is a circular. */
  isActive: boolean;
}

export function CircularButton({ roomId, isActive }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ClipboardCheckIcon}
      variant={isActive ? 'selected' : 'plain'}
      label={t('circulars.ask')}
      onPress={() => navigation.navigate('CircularOptions', { roomId })}
    />
  );
}
