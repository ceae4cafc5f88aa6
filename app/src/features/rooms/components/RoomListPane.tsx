import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ItemList, OfflineStrip } from '../../../components';
import {
  BookmarkIcon,
  Button,
  EmptyState,
  Header,
  IconButton,
  MessageCircleIcon,
  MessagesSquareIcon,
  PlusIcon,
  SearchIcon,
  Spinner,
  Touchable,
} from '../../../components/ui';
import { useAccount, useMe } from '../../../core/session';
import { themed } from '../../../core/theme';
import { useOpenFromHome } from '../../../shared/routes';
import { useSettled } from '../../../shared/useSettled';
import { PersonAvatar } from '../../people';
import { useMatchingRooms } from '../hooks/useMatchingRooms';
import { useUnreadInTitle } from '../hooks/useUnreadInTitle';
import { PendingCircularsStrip } from './PendingCircularsStrip';
import { RoomRow } from './RoomRow';
import { RoomSwitcher } from './RoomSwitcher';
import { OrphanedMessages } from './OrphanedMessages';

const SLOW_AFTER_MS = 800;

export function RoomListPane({ openRoomId }: { openRoomId?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const openFromHome = useOpenFromHome();
  const me = useMe();
  const rooms = useMatchingRooms();
  const { link } = useAccount();
  const { status, isCatchingUp } = useStore(link.state);
  const isSlow = useSettled(isCatchingUp || status === 'connecting', SLOW_AFTER_MS, false);
  useUnreadInTitle();

  return (
    <View style={[styles.pane, { paddingBottom: bottom }]}>
      <Header
        variant="home"
        title={t('rooms.title')}
        tag={isSlow && <Spinner size="inline" />}
        trailing={
          <>
            <IconButton
              icon={SearchIcon}
              label={t('common.search')}
              onPress={() => openFromHome('Search')}
            />
            <IconButton
              icon={BookmarkIcon}
              label={t('common.readLater')}
              onPress={() => openFromHome('ReadLater')}
            />
            <Touchable
              role="button"
              aria-label={t('common.settings')}
              tooltip={t('common.settings')}
              onPress={() => openFromHome('Settings')}
              style={styles.me}
            >
              <PersonAvatar person={me} size={32} />
            </Touchable>
          </>
        }
      />
      <OfflineStrip />
      <PendingCircularsStrip />
      <View style={styles.actions}>
        <Button
          size="compact"
          icon={PlusIcon}
          label={t('rooms.newRoom')}
          onPress={() => openFromHome('NewRoom')}
          style={styles.action}
        />
        <Button
          size="compact"
          variant="tinted"
          icon={MessageCircleIcon}
          label={t('rooms.newDirectChat')}
          onPress={() => openFromHome('NewDirectChat')}
          style={styles.action}
        />
      </View>
      <ItemList
        query={rooms}
        keyOf={({ id }) => id}
        renderItem={(room) => <RoomRow room={room} isOpen={room.id === openRoomId} />}
        header={rooms.data && <OrphanedMessages rooms={rooms.data} />}
        empty={<EmptyState icon={MessagesSquareIcon} text={t('rooms.empty')} />}
      />
      <RoomSwitcher />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pane: { flex: 1, backgroundColor: colors.page },
    me: { padding: 6, borderRadius: 22 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      paddingHorizontal: 16,
      paddingTop: 12,
      paddingBottom: 7,
    },
    action: { flexGrow: 1, minWidth: 130 },
  }),
);
