import type { Screens } from '../../shared/routes';
import { SearchScreen } from './screens/SearchScreen';

export const searchScreens: Screens = {
  Search: {
    component: SearchScreen,
    path: 'search',
    screens: { Messages: 'messages', Rooms: 'rooms' },
  },
};
