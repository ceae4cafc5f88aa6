import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person, Room } from '@kairan/contract';
import { EllipsisVerticalIcon, IconButton, Tag, type Anchor } from '../../../components/ui';
import { PersonRow } from '../../people';
import { useRoomPermissions } from '../hooks/useRoomPermissions';
import { MemberMenu } from './MemberMenu';

interface Props {
  room: Room;
  member: Person;
}

export function MemberRow({ room, member }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menu, setMenu] = useState<{ anchor?: Anchor }>();
  const { canRemoveMembers } = useRoomPermissions(room);
  const isOwner = room.kind === 'group' && member.id === room.ownerId;

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <PersonRow
          person={member}
          onPress={() => navigation.navigate('Profile', { userId: member.id })}
          trailing={
            <>
              {isOwner && <Tag variant="accent" label={t('rooms.info.owner')} />}
              {member.status === 'suspended' && (
                <Tag variant="danger" label={t('people.suspended')} />
              )}
            </>
          }
        />
      </View>
      {canRemoveMembers && !isOwner && (
        <IconButton
          icon={EllipsisVerticalIcon}
          label={t('rooms.info.memberActions', { name: member.displayName })}
          onPress={(anchor) => setMenu({ anchor })}
          style={styles.menuButton}
        />
      )}
      {menu && (
        <MemberMenu
          room={room}
          member={member}
          anchor={menu.anchor}
          onClose={() => setMenu(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
  menuButton: { marginRight: 12 },
});
