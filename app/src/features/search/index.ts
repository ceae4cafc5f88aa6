import { createLazyPage } from '../../components';
import { createLazyModule } from '../../shared/lazyModule';
import type { Screens } from '../../shared/routes';

const searchModule = createLazyModule(() => import('./screens/SearchScreen'));

export const searchScreens: Screens = {
  Search: {
    component: createLazyPage(searchModule, (pages) => pages.SearchScreen),
    path: 'search',
    screens: { Messages: 'messages', Rooms: 'rooms' },
  },
};
