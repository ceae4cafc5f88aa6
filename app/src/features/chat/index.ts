import type { Screens } from '../../shared/routes';
import { RoomScreen } from './screens/RoomScreen';

export const chatScreens: Screens = {
  Room: {
    component: RoomScreen,
    path: 'rooms/:roomId',
    parse: { seq: (seq) => Math.abs(parseInt(seq, 10)) || undefined },
  },
};
