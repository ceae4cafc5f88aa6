import type { Screens } from '../../shared/routes';
import { NewDirectChatScreen } from './screens/NewDirectChatScreen';
import { NewRoomScreen } from './screens/NewRoomScreen';
import { RoomListScreen } from './screens/RoomListScreen';

export { RoomEmblem } from './components/RoomEmblem';
export { RoomListPane } from './components/RoomListPane';

export const roomScreens: Screens = {
  RoomList: { component: RoomListScreen, path: '' },
  NewRoom: { component: NewRoomScreen, path: 'new-room' },
  NewDirectChat: { component: NewDirectChatScreen, path: 'new-direct-chat' },
};
