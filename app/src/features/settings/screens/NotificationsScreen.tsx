import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, Page } from '../../../components';
import { BellIcon, EmptyState, Notice, Text } from '../../../components/ui';
import { useMatchingRooms } from '../../rooms';
import { PushPermissionHint } from '../components/PushPermissionHint';
import { RoomNotificationSwitch } from '../components/RoomNotificationSwitch';
import { usePushStatus } from '../hooks/usePushStatus';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const rooms = useMatchingRooms(query);
  const { data: pushStatus } = usePushStatus();
  return (
    <Page title={t('settings.notifications.title')} ground="card">
      <ItemList
        query={rooms}
        keyOf={({ id }) => id}
        renderItem={(room) => <RoomNotificationSwitch room={room} />}
        empty={<EmptyState icon={BellIcon} text={t(query ? 'common.noMatches' : 'rooms.empty')} />}
        header={
          <View style={styles.header}>
            <PushPermissionHint />
            {pushStatus === 'unavailable' && (
              <Notice text={t('settings.notifications.unavailable')} />
            )}
            <Text variant="detail" tone="inkSecond">
              {t('settings.notifications.description')}
            </Text>
          </View>
        }
        search={{ label: t('rooms.filter'), onSearch: setQuery }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 8, gap: 12 },
});
