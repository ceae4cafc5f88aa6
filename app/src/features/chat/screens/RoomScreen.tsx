import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExternal, type Room } from '@kairan/contract';
import { Page, ReadOnlyNotice } from '../../../components';
import { Tag } from '../../../components/ui';
import { useOutsideMunicipality, usePerson, useRoomTitle } from '../../../core/naming';
import { themed, usePaneCount } from '../../../core/theme';
import { joinDetails } from '../../../shared/joinDetails';
import type { ScreenProps } from '../../../shared/routes';
import { DropZone } from '../../files';
import { JoinedRoom } from '../../rooms';
import { WikiStrip } from '../../wiki';
import { Composer } from '../components/Composer';
import { MessageAnnouncer } from '../components/MessageAnnouncer';
import { MessageMenu } from '../components/MessageMenu';
import { RoomHeaderActions } from '../components/RoomHeaderActions';
import { RoomPanel } from '../components/RoomPanel';
import { Timeline } from '../components/Timeline';
import { useOpenRoomPanel } from '../hooks/useOpenRoomPanel';
import { createRoomView, RoomViewContext } from '../store/roomView';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { t } = useTranslation();
  const { roomId, seq } = route.params;
  return (
    <JoinedRoom roomId={roomId} title={t('chat.room')}>
      {(room) => <RoomLayout key={`${roomId} ${seq}`} room={room} linkedSeq={seq} />}
    </JoinedRoom>
  );
}

function RoomLayout({ room, linkedSeq }: { room: Room; linkedSeq?: number }) {
  const styles = useStyles();
  const [view] = useState(() => createRoomView(room, linkedSeq));
  return (
    <RoomViewContext value={view}>
      <View style={styles.panes}>
        <DropZone room={room}>
          <ConversationPane room={room} />
        </DropZone>
        <RoomPanel />
      </View>
      <MessageMenu room={room} />
    </RoomViewContext>
  );
}

function ConversationPane({ room }: { room: Room }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRoomPanel = useOpenRoomPanel();
  const title = useRoomTitle(room);
  const partner = usePerson(room.partnerId);
  const partnerAffiliation = joinDetails(partner?.department, useOutsideMunicipality(partner));
  const isAboveHome = useNavigationState(({ index }) => index <= 1);
  const isRoomListVisible = usePaneCount() > 1;

  return (
    <Page
      title={title}
      subtitle={
        room.kind === 'direct'
          ? partnerAffiliation
          : t('common.members', { count: room.memberCount })
      }
      tag={isExternal(room) && <Tag label={t('common.external')} />}
      actions={<RoomHeaderActions />}
      hideBack={isAboveHome && isRoomListVisible}
    >
      <WikiStrip roomId={room.id} onPress={() => openRoomPanel('wiki')} />
      <Timeline room={room} />
      <MessageAnnouncer room={room} />
      <View style={styles.footer}>
        {room.readOnly ? <ReadOnlyNotice roomId={room.id} /> : <Composer room={room} />}
      </View>
    </Page>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    footer: {
      padding: 12,
      borderTopWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
  }),
);
