import { useTranslation } from 'react-i18next';
import { Page } from '../../../components';
import { Directory, PersonRow, useOpenDirectChat } from '../../people';

export function NewDirectChatScreen() {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  return (
    <Page title={t('rooms.newDirectChat')} ground="card">
      <Directory
        renderPerson={(person) => (
          <PersonRow person={person} onPress={() => openDirectChat(person.id)} />
        )}
      />
    </Page>
  );
}
