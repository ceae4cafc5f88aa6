import { useTranslation } from 'react-i18next';
import { Page, PageScroll } from '../../../components';
import {
  FileSpreadsheetIcon,
  MenuRow,
  ScrollTextIcon,
  Section,
  SlidersHorizontalIcon,
  UsersIcon,
} from '../../../components/ui';
import { useMe } from '../../../core/session';
import type { ScreenProps } from '../../../shared/routes';
import { useSummary } from '../hooks/useAdminQueries';

export function AdminHomeScreen({ navigation }: ScreenProps<'Admin'>) {
  const { t } = useTranslation();
  const { municipalityName } = useMe();
  const summary = useSummary().data;
  return (
    <Page title={t('admin.title')} subtitle={municipalityName}>
      <PageScroll>
        <Section title={t('admin.home.staff')}>
          <MenuRow
            icon={UsersIcon}
            label={t('admin.users.title')}
            description={t('admin.users.description')}
            value={summary && t('admin.users.count', { count: summary.userCount })}
            onPress={() => navigation.navigate('AdminUsers')}
          />
          <MenuRow
            icon={FileSpreadsheetIcon}
            label={t('admin.roster.title')}
            description={t('admin.roster.description')}
            onPress={() => navigation.navigate('AdminRoster')}
          />
        </Section>
        <Section title={t('admin.home.security')}>
          <MenuRow
            icon={SlidersHorizontalIcon}
            label={t('admin.policies.title')}
            description={t('admin.policies.description')}
            onPress={() => navigation.navigate('AdminPolicies')}
          />
          <MenuRow
            icon={ScrollTextIcon}
            label={t('admin.audit.title')}
            description={t('admin.audit.description')}
            onPress={() => navigation.navigate('AdminAudit')}
          />
        </Section>
      </PageScroll>
    </Page>
  );
}
