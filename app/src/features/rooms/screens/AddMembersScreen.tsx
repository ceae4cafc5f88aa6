import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { FailureNotice, Page } from '../../../components';
import { Button } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { PeoplePicker, SelectedPeople } from '../../people';
import { ManagedRoom } from '../components/ManagedRoom';
import { useAddMembersForm } from '../hooks/useAddMembersForm';

export function AddMembersScreen({ route }: ScreenProps<'AddMembers'>) {
  const { t } = useTranslation();
  return (
    <ManagedRoom roomId={route.params.roomId} title={t('rooms.add.title')}>
      {(room) => <AddMembersForm room={room} />}
    </ManagedRoom>
  );
}

function AddMembersForm({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { selection, getDisabledReason, submit, isSubmitting, error } = useAddMembersForm(room);
  const selectedCount = selection.userIds.length;
  return (
    <Page
      title={t('rooms.add.title')}
      subtitle={room.name ?? undefined}
      ground="card"
      footer={
        <>
          <FailureNotice error={error} />
          <SelectedPeople selection={selection} />
          <Button
            label={t('rooms.add.submit')}
            disabled={selectedCount === 0}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <PeoplePicker
        title={t('rooms.add.selected', { total: selectedCount })}
        selection={selection}
        getDisabledReason={getDisabledReason}
      />
    </Page>
  );
}
