/** Room info: a screen on a phone, and the third pane on a wide display. */

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Room } from '@kairan/contract';
import { ItemList, Page, ReadOnlyNotice } from '../../../components';
import { Button, EmptyState, Text, UserPlusIcon, UsersIcon } from '../../../components/ui';
import { RoomFilesSection } from '../../files';
import { useMembers } from '../hooks/useMembers';
import { useRoomPermissions } from '../hooks/useRoomPermissions';
import { JoinedRoom } from './JoinedRoom';
import { MemberRow } from './MemberRow';
import { RoomActions } from './RoomActions';
import { RoomSummary } from './RoomSummary';

const MIN_MEMBER_COUNT_FOR_SEARCH = 8;

export function RoomDetailsPanel({ roomId }: { roomId: string }) {
  const title = useTranslation().t('rooms.info.title');
  return (
    <JoinedRoom roomId={roomId} title={title}>
      {(room) => (
        <Page title={title}>
          <RoomDetails room={room} />
        </Page>
      )}
    </JoinedRoom>
  );
}

function RoomDetails({ room }: { room: Room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const members = useMembers(room.id, query);
  const { canManage } = useRoomPermissions(room);
  const isSearchable = room.memberCount >= MIN_MEMBER_COUNT_FOR_SEARCH || query !== '';

  return (
    <ItemList
      query={members}
      keyOf={({ userId }) => userId}
      renderItem={({ user }) => <MemberRow room={room} member={user} />}
      empty={<EmptyState icon={UsersIcon} text={t('common.noMatches')} />}
      header={
        <View style={styles.header}>
          <RoomSummary room={room} />
          <ReadOnlyNotice roomId={room.id} />
          <RoomActions room={room} />
          <RoomFilesSection roomId={room.id} />

          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="detail" tone="inkSecond" bold>
              {t('people.chosen', { total: room.memberCount })}
            </Text>
            {canManage && (
              <Button
                variant="plain"
                size="compact"
                icon={UserPlusIcon}
                label={t('rooms.add.title')}
                onPress={() => navigation.navigate('AddMembers', { roomId: room.id })}
              />
            )}
          </View>
        </View>
      }
      search={
        isSearchable ? { label: t('rooms.info.searchMembers'), onSearch: setQuery } : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 2, gap: 16 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
});
