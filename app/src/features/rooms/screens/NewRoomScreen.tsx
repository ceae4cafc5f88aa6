import { useTranslation } from 'react-i18next';
import { roomSettings } from '@kairan/contract';
import { FailureNotice, Page, useGuardedForm } from '../../../components';
import { Button } from '../../../components/ui';
import { useOpenFromHome } from '../../../shared/routes';
import { PeoplePicker, SelectedPeople, useCreateRoom, usePeopleSelection } from '../../people';
import { RoomSettingsFields } from '../components/RoomSettingsFields';

export function NewRoomScreen() {
  const { t } = useTranslation();
  const createRoom = useCreateRoom();
  const openFromHome = useOpenFromHome();
  const selection = usePeopleSelection();
  const form = useGuardedForm({
    schema: roomSettings,
    defaultValues: { name: '', description: '', visibility: 'closed' },
    hasOtherChanges: selection.userIds.length > 0,
    saveValues: (settings) =>
      createRoom({ kind: 'group', ...settings, memberIds: selection.userIds }),
    onSaved: (room) => openFromHome('Room', { roomId: room.id }),
  });

  return (
    <Page
      title={t('rooms.newRoom')}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <SelectedPeople selection={selection} />
          <Button label={t('rooms.form.create')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <PeoplePicker
        header={<RoomSettingsFields control={form.control} />}
        title={t('people.chosen', { total: selection.userIds.length })}
        selection={selection}
      />
    </Page>
  );
}
