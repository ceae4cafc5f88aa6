import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isExternal, Refusal, type Room } from '@kairan/contract';
import { Loaded, Page } from '../../../components';
import { LockIcon, Notice, Tag } from '../../../components/ui';
import { useOutsideMunicipality, usePerson, useRoomTitle } from '../../../core/naming';
import { useAccount } from '../../../core/session';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { themed, usePaneCount } from '../../../core/theme';
import type { ScreenProps } from '../../../shared/routes';
import { Composer } from '../components/Composer';
import { MessageMenu } from '../components/MessageMenu';
import { RoomPanel } from '../components/RoomPanel';
import { Timeline } from '../components/Timeline';
import { createRoomView, RoomViewContext } from '../store/roomView';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { roomId, seq } = route.params;
  const room = useJoinedRoom(roomId);
  return room ? <OpenRoom key={`${roomId} ${seq}`} room={room} linkedSeq={seq} /> : <AbsentRoom />;
}

/** Only a list that is up to date can say that the user is not in a room. */
function AbsentRoom() {
  const { t } = useTranslation();
  const { link } = useAccount();
  const { status, isCatchingUp } = useStore(link.state);
  const isUndecided = status === 'connecting' || isCatchingUp;
  const error = !isUndecided && new Refusal(status === 'online' ? 'room_not_found' : 'unreachable');
  return (
    <Page title={t('chat.room')}>
      <Loaded query={{ data: undefined, error, refetch: link.reconnect }}>{() => null}</Loaded>
    </Page>
  );
}

function OpenRoom({ room, linkedSeq }: { room: Room; linkedSeq?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [view] = useState(() => createRoomView(room, linkedSeq));
  const title = useRoomTitle(room);
  const partner = usePerson(room.partnerId);
  const partnerPlace = [partner?.department, useOutsideMunicipality(partner)]
    .filter(Boolean)
    .join(' · ');
  const isAboveHome = useNavigationState(({ index }) => index <= 1);
  const isBesideList = usePaneCount() > 1;

  return (
    <RoomViewContext value={view}>
      <View style={styles.panes}>
        <Page
          title={title}
          subtitle={
            room.kind === 'direct' ? partnerPlace : t('common.members', { count: room.memberCount })
          }
          tag={isExternal(room) && <Tag label={t('common.external')} />}
          hideBack={isAboveHome && isBesideList}
        >
          <Timeline room={room} />
          <View style={styles.foot}>
            {room.readOnly ? (
              <Notice icon={LockIcon} text={t('refusals.room_read_only')} />
            ) : (
              <Composer room={room} />
            )}
          </View>
        </Page>
        <RoomPanel />
      </View>
      <MessageMenu room={room} />
    </RoomViewContext>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    foot: {
      padding: 12,
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
  }),
);
