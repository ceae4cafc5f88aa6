/** The totals under a message. A chip toggles the user's own reaction. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message, ReactionState } from '@kairan/contract';
import { UsersIcon } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { useFromRooms } from '../../../core/sync/hooks';
import { useColors } from '../../../core/theme';
import { useLongPress } from '../../../shared/longPress';
import { useReactionState, useSetReaction } from '../hooks/useReactions';
import { Chip, CountChip } from './Chip';

interface Props {
  message: Message;
  onShowReactors: () => void;
}

export function ReactionChips(props: Props) {
  const state = useReactionState(props.message);
  return state.counts.length > 0 && <ChipRow {...props} {...state} />;
}

function ChipRow({ message, counts, ownEmoji, onShowReactors }: Props & ReactionState) {
  const { t } = useTranslation();
  const { inkSecond } = useColors();
  const setReaction = useSetReaction(message.id);
  const { onLongPress, touchHandlers } = useLongPress(onShowReactors);
  const isOwnMessage = message.senderId === useAccount().myId;
  const isReadOnly = useFromRooms(
    (rooms) => rooms.find(({ id }) => id === message.roomId)?.readOnly,
  );

  return (
    <View style={[styles.row, isOwnMessage && styles.ownRow]} {...touchHandlers}>
      {counts.map(({ emoji, count }) => {
        const isSelected = ownEmoji.includes(emoji);
        const toggleReaction = () => setReaction({ emoji, reacted: !isSelected });
        return (
          <CountChip
            key={emoji}
            role={isReadOnly ? 'button' : 'checkbox'}
            aria-checked={isReadOnly ? undefined : isSelected}
            aria-label={t('reactions.chip', { emoji, count })}
            label={emoji}
            count={count}
            isSelected={isSelected}
            onPress={isReadOnly ? onShowReactors : toggleReaction}
            onLongPress={onLongPress}
          />
        );
      })}
      <Chip role="button" aria-label={t('reactions.showReactors')} onPress={onShowReactors}>
        <UsersIcon size={15} color={inkSecond} />
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  ownRow: { justifyContent: 'flex-end' },
});
