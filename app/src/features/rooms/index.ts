import type { Screens } from '../../shared/routes';
import { AboutRoomScreen } from './screens/AboutRoomScreen';
import { AddMembersScreen } from './screens/AddMembersScreen';
import { EditRoomScreen } from './screens/EditRoomScreen';
import { NewDirectChatScreen } from './screens/NewDirectChatScreen';
import { NewRoomScreen } from './screens/NewRoomScreen';
import { RoomListScreen } from './screens/RoomListScreen';

export { JoinedRoom } from './components/JoinedRoom';
export { RoomDetailsPanel } from './components/RoomDetailsPanel';
export { RoomEmblem } from './components/RoomEmblem';
export { RoomListPane } from './components/RoomListPane';
export { useMatchingRooms } from './hooks/useMatchingRooms';
export { useMembers } from './hooks/useMembers';
export { useRoomMute } from './hooks/useRoomMute';
export { useRoomPermissions } from './hooks/useRoomPermissions';

export const roomScreens: Screens = {
  RoomList: { component: RoomListScreen, path: '' },
  NewRoom: { component: NewRoomScreen, path: 'new-room' },
  NewDirectChat: { component: NewDirectChatScreen, path: 'new-direct-chat' },
  AboutRoom: { component: AboutRoomScreen, path: 'rooms/:roomId/info' },
  EditRoom: { component: EditRoomScreen, path: 'rooms/:roomId/edit' },
  AddMembers: { component: AddMembersScreen, path: 'rooms/:roomId/add-members' },
};
