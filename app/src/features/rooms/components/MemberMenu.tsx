import { useTranslation } from 'react-i18next';
import type { Person, Room } from '@kairan/contract';
import { CrownIcon, MenuRow, Sheet, UserMinusIcon, type Anchor } from '../../../components/ui';
import { PersonRow } from '../../people';
import { useMemberActions } from '../hooks/useMemberActions';
import { useRoomPermissions } from '../hooks/useRoomPermissions';

interface Props {
  room: Room;
  member: Person;
  anchor: Anchor | undefined;
  onClose: () => void;
}

export function MemberMenu({ room, member, anchor, onClose }: Props) {
  const { t } = useTranslation();
  const { canManage } = useRoomPermissions(room);
  const { removeFromRoom, transferOwnership } = useMemberActions(room, member);

  function runAction(action: () => Promise<void>) {
    onClose();
    void action();
  }

  return (
    <Sheet
      label={t('rooms.info.memberActions', { name: member.displayName })}
      anchor={anchor}
      onClose={onClose}
    >
      <PersonRow person={member} />
      {canManage && member.status === 'active' && (
        <MenuRow
          variant="action"
          size="compact"
          icon={CrownIcon}
          label={t('rooms.transfer.action')}
          onPress={() => runAction(transferOwnership)}
        />
      )}
      <MenuRow
        variant="danger"
        size="compact"
        icon={UserMinusIcon}
        label={t('rooms.remove.action')}
        onPress={() => runAction(removeFromRoom)}
      />
    </Sheet>
  );
}
