import type { Screens } from '../../shared/routes';
import { AboutRoomScreen } from './screens/AboutRoomScreen';
import { NewDirectChatScreen } from './screens/NewDirectChatScreen';
import { NewRoomScreen } from './screens/NewRoomScreen';
import { RoomListScreen } from './screens/RoomListScreen';

export { JoinedRoom } from './components/JoinedRoom';
export { RoomDetailsPanel } from './components/RoomDetailsPanel';
export { RoomEmblem } from './components/RoomEmblem';
export { RoomListPane } from './components/RoomListPane';

export const roomScreens: Screens = {
  RoomList: { component: RoomListScreen, path: '' },
  NewRoom: { component: NewRoomScreen, path: 'new-room' },
  NewDirectChat: { component: NewDirectChatScreen, path: 'new-direct-chat' },
  AboutRoom: { component: AboutRoomScreen, path: 'rooms/:roomId/info' },
};
