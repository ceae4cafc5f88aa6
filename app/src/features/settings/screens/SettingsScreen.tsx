import { useTranslation } from 'react-i18next';
import { Page, PageScroll } from '../../../components';
import { LogOutIcon, MenuRow, Section } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { PersonRow } from '../../people';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  return (
    <Page title={t('common.settings')}>
      <PageScroll>
        <Section>
          <PersonRow person={me} />
        </Section>
        <Section>
          <MenuRow
            variant="danger"
            icon={LogOutIcon}
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </Section>
      </PageScroll>
    </Page>
  );
}
