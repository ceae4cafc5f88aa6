import { useTranslation } from 'react-i18next';
import { isRefusal, type ManagedUser } from '@kairan/contract';
import { FailureNotice, Loaded, Page, PageScroll } from '../../../components';
import { Button, Card, EmptyState, UserXIcon } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { UserActions } from '../components/UserActions';
import { UserFields } from '../components/UserFields';
import { UserSummaryCard } from '../components/UserSummaryCard';
import { useManagedUser } from '../hooks/useAdminQueries';
import { useUserForm } from '../hooks/useUserForm';

export function UserScreen({ route }: ScreenProps<'AdminUser'>) {
  const { t } = useTranslation();
  const query = useManagedUser(route.params.userId);
  return (
    <Page title={t('admin.user.title')}>
      {isRefusal(query.error, 'user_not_found') ? (
        <EmptyState icon={UserXIcon} text={t('refusals.user_not_found')} />
      ) : (
        <Loaded query={query}>
          {(user) => (
            <PageScroll>
              <UserSummaryCard user={user} />
              <UserForm key={user.id} user={user} />
              <UserActions user={user} />
            </PageScroll>
          )}
        </Loaded>
      )}
    </Page>
  );
}

function UserForm({ user }: { user: ManagedUser }) {
  const { t } = useTranslation();
  const form = useUserForm(user);
  return (
    <Card padded>
      <UserFields control={form.control} />
      <FailureNotice error={form.error} />
      <Button
        label={t('common.save')}
        disabled={!form.isDirty}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
