import { useTranslation } from 'react-i18next';
import { Page } from '../../../components';
import { Spinner } from '../../../components/ui';
import { Directory, PersonRow, useOpenDirectChat } from '../../people';

export function NewDirectChatScreen() {
  const { t } = useTranslation();
  const { openDirectChat, pendingUserId } = useOpenDirectChat();
  return (
    <Page title={t('rooms.newDirectChat')} ground="card">
      <Directory
        renderPerson={(person) => (
          <PersonRow
            person={person}
            trailing={person.id === pendingUserId && <Spinner size="inline" />}
            onPress={() => openDirectChat(person.id)}
          />
        )}
      />
    </Page>
  );
}
