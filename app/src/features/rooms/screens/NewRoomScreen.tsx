import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roomSettings } from '@kairan/contract';
import { FailureNotice, Page } from '../../../components';
import { Button } from '../../../components/ui';
import { useSubmittedForm } from '../../../shared/useSubmittedForm';
import { PeoplePicker, useStartRoom } from '../../people';
import { RoomSettingsFields } from '../components/RoomSettingsFields';

export function NewRoomScreen() {
  const { t } = useTranslation();
  const startRoom = useStartRoom();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const form = useSubmittedForm(
    roomSettings,
    { name: '', description: '', visibility: 'closed' },
    (settings) => startRoom({ kind: 'group', ...settings, memberIds }),
  );

  return (
    <Page
      title={t('rooms.newRoom')}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <Button label={t('rooms.form.create')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <PeoplePicker
        header={<RoomSettingsFields control={form.control} />}
        chosenIds={memberIds}
        onChange={setMemberIds}
      />
    </Page>
  );
}
