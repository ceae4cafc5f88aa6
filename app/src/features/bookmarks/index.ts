import type { Screens } from '../../shared/routes';
import { ReadLaterScreen } from './screens/ReadLaterScreen';

export { useBookmarkToggle } from './hooks/useBookmarkToggle';

export const bookmarkScreens: Screens = {
  ReadLater: { component: ReadLaterScreen, path: 'read-later' },
};
