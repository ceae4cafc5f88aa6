import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { roomSettings, type Room } from '@kairan/contract';
import { useGuardedForm } from '../../../components';
import { useConfirm, useToast } from '../../../components/ui';
import { useAccount, useMe } from '../../../core/session';
import { updateRoom } from '../../../services/rooms';
import { useRefreshRoom } from './useRefreshRoom';

export function useEditRoomForm({ id, name, description, visibility }: Room) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { http } = useAccount();
  const { allowCrossContact } = useMe().municipality;
  const refreshRoom = useRefreshRoom(id);

  const confirmOpening = () =>
    confirm({
      title: t('rooms.edit.openQuestion'),
      text: t(allowCrossContact ? 'rooms.edit.openToOthers' : 'rooms.edit.openToColleagues'),
      confirmLabel: t('rooms.edit.openConfirm'),
    });

  return useGuardedForm({
    schema: roomSettings,
    defaultValues: { name: name ?? '', description, visibility },
    async saveValues(settings) {
      const isOpening = visibility === 'closed' && settings.visibility === 'open';
      if (isOpening && !(await confirmOpening())) return undefined;
      const room = await updateRoom(http, id, settings);
      await refreshRoom();
      return room;
    },
    onSaved() {
      showToast({ text: t('common.saved') });
      navigation.goBack();
    },
  });
}
