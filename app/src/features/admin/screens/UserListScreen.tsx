import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UserFilter } from '@kairan/contract';
import { ItemList, Page, SearchField } from '../../../components';
import {
  Button,
  EmptyState,
  Notice,
  SearchXIcon,
  Segments,
  UserPlusIcon,
} from '../../../components/ui';
import { joinDetails } from '../../../shared/joinDetails';
import type { ScreenProps } from '../../../shared/routes';
import { PersonRow } from '../../people';
import { UserTags } from '../components/UserTags';
import { useManagedUsers, useSummary } from '../hooks/useAdminQueries';

const SEGMENT_FILTERS = ['all', 'admins', 'invited', 'suspended'] as const;

export function UserListScreen({ navigation }: ScreenProps<'AdminUsers'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<UserFilter>('all');
  const users = useManagedUsers(search, filter);
  const summary = useSummary().data;
  const failedCount = summary?.failedInvitationCount ?? 0;

  const header = (
    <View style={styles.header}>
      <SearchField label={t('admin.users.search')} onSearch={setSearch} />
      <Segments<UserFilter>
        segments={SEGMENT_FILTERS.map((value) => ({
          value,
          label: t(`admin.users.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {failedCount > 0 && (
        <Notice
          variant="danger"
          text={t('admin.users.mailFailed', { count: failedCount })}
          action={
            filter !== 'mailFailed' && (
              <Button
                variant="outlined"
                size="compact"
                label={t('admin.users.showFailed')}
                onPress={() => setFilter('mailFailed')}
              />
            )
          }
        />
      )}
    </View>
  );

  return (
    <Page
      title={t('admin.users.title')}
      subtitle={summary && t('admin.users.count', { count: summary.userCount })}
      ground="card"
      footer={
        <Button
          icon={UserPlusIcon}
          label={t('admin.invite.title')}
          onPress={() => navigation.navigate('AdminInvite')}
        />
      }
    >
      <ItemList
        query={users}
        keyOf={({ id }) => id}
        header={header}
        empty={<EmptyState icon={SearchXIcon} text={t('common.noMatches')} />}
        renderItem={(user) => (
          <PersonRow
            person={user}
            detail={joinDetails(user.department, user.email)}
            trailing={<UserTags user={user} direction="column" />}
            onPress={() => navigation.navigate('AdminUser', { userId: user.id })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 8, gap: 10 },
});
