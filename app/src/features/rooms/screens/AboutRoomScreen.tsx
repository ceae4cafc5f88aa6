import type { ScreenProps } from '../../../shared/routes';
import { RoomDetailsPanel } from '../components/RoomDetailsPanel';

export function AboutRoomScreen({ route }: ScreenProps<'AboutRoom'>) {
  return <RoomDetailsPanel roomId={route.params.roomId} />;
}
