import { useNavigation } from '@react-navigation/native';
import { usePaneCount } from '../../../core/theme';
import { useRoomView } from '../store/roomView';

const ROUTE_NAMES = { wiki: 'Wiki', info: 'AboutRoom' } as const;

/** Returns a function that opens the wiki or Room info: in the third pane, or else as a screen. */
export function useOpenRoomPanel() {
  const navigation = useNavigation();
  const { roomId, showPanel } = useRoomView();
  const hasThirdPane = usePaneCount() === 3;

  return (kind: keyof typeof ROUTE_NAMES) => {
    if (hasThirdPane) showPanel({ kind });
    else navigation.navigate(ROUTE_NAMES[kind], { roomId });
  };
}
