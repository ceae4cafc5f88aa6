import type { Screens } from '../../shared/routes';
import { BoardScreen } from './screens/BoardScreen';
import { CircularOptionsScreen } from './screens/CircularOptionsScreen';
import { PendingCircularsScreen } from './screens/PendingCircularsScreen';

export { BoardPanel } from './components/BoardPanel';
export { CircularButton } from './components/CircularButton';
export { CircularCard, UnsentCircularCard } from './components/CircularCard';
export { DraftCircularNote } from './components/DraftCircularNote';

export const circularScreens: Screens = {
  CircularOptions: { component: CircularOptionsScreen, path: 'rooms/:roomId/new-circular' },
  CircularBoard: { component: BoardScreen, path: 'rooms/:roomId/circulars/:messageId' },
  PendingCirculars: { component: PendingCircularsScreen, path: 'circulars' },
};
