import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { FailureNotice, Page, PageScroll } from '../../../components';
import { Button } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { ManagedRoom } from '../components/ManagedRoom';
import { RoomSettingsFields } from '../components/RoomSettingsFields';
import { useEditRoomForm } from '../hooks/useEditRoomForm';
import { useRoomPermissions } from '../hooks/useRoomPermissions';

export function EditRoomScreen({ route }: ScreenProps<'EditRoom'>) {
  const { t } = useTranslation();
  return (
    <ManagedRoom roomId={route.params.roomId} title={t('rooms.edit.title')}>
      {(room) => <EditRoomForm room={room} />}
    </ManagedRoom>
  );
}

function EditRoomForm({ room }: { room: Room }) {
  const { t } = useTranslation();
  const form = useEditRoomForm(room);
  const { canShareHistory } = useRoomPermissions(room);
  return (
    <Page
      title={t('rooms.edit.title')}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <PageScroll>
        <RoomSettingsFields
          control={form.control}
          isVisibilityLocked={room.visibility === 'closed' && !canShareHistory}
        />
      </PageScroll>
    </Page>
  );
}
