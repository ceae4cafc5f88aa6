import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isCircularMessage, type Message } from '@kairan/contract';
import { Text, Touchable, type Anchor } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { AttachmentList } from '../../files';
import { ReactionChips } from '../../reactions';
import { useRoomView } from '../store/roomView';
import { MessageCircular } from './MessageCircular';
import { MessageFrame } from './MessageFrame';

export const MessageRow = memo(function MessageRow({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { store, showMenu, showPanel } = useRoomView();
  const { id: messageId, senderId, seq, text, quote, deleted } = message;
  const isOwn = senderId === useAccount().myId;
  const highlighted = useStore(store, ({ place }) => place.kind === 'message' && place.seq === seq);
  const quiet = highlighted ? 'inkSecond' : 'inkFaint';
  const openMenu = (anchor?: Anchor) => showMenu({ messageId, anchor });

  return (
    <MessageFrame
      {...{ senderId, text, quote, deleted, highlighted }}
      mentions={message.mentions}
      sentAt={message.createdAt}
      onMenu={deleted ? undefined : openMenu}
      reactions={
        <ReactionChips
          message={message}
          onShowReactors={() => showPanel({ kind: 'reactions', messageId })}
        />
      }
      footer={
        <View style={styles.footer}>
          {message.editedAt && (
            <Text variant="caption" tone={quiet}>
              {t('chat.edited')}
            </Text>
          )}
          {!deleted && (
            <Touchable
              role="button"
              hitSlop={10}
              onPress={() => showPanel({ kind: 'receipts', messageId })}
              style={styles.readBy}
            >
              <Text variant="caption" tone={isOwn ? 'accent' : quiet} bold={isOwn}>
                {t('chat.readBy', { total: message.readCount })}
              </Text>
            </Touchable>
          )}
        </View>
      }
    >
      {!deleted && message.attachments.length > 0 && (
        <AttachmentList message={message} isOnFill={isOwn} />
      )}
      {isCircularMessage(message) && <MessageCircular message={message} />}
    </MessageFrame>
  );
});

const styles = StyleSheet.create({
  footer: { minHeight: 10, flexDirection: 'row', alignItems: 'center', gap: 8 },
  readBy: {
    minHeight: 24,
    justifyContent: 'center',
    marginHorizontal: -4,
    paddingHorizontal: 4,
    borderRadius: 6,
    outlineOffset: -2,
  },
});
