import { useNavigation } from '@react-navigation/native';
import type { CircularMessage } from '@kairan/contract';
import { usePaneCount } from '../../../core/theme';
import { CircularCard } from '../../circulars';
import { useRoomView } from '../store/roomView';

/** A circular's card in the timeline. Its board opens in the third pane, or else as a screen. */
export function MessageCircular({ message }: { message: CircularMessage }) {
  const navigation = useNavigation();
  const { roomId, showPanel } = useRoomView();
  const hasThirdPane = usePaneCount() === 3;

  function openBoard() {
    if (hasThirdPane) showPanel({ kind: 'board', messageId: message.id });
    else navigation.navigate('CircularBoard', { roomId, messageId: message.id });
  }

  return <CircularCard message={message} onOpenBoard={openBoard} />;
}
