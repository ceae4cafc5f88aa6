import type { Screens } from '../../shared/routes';
import { WikiEditorScreen } from './screens/WikiEditorScreen';
import { WikiHistoryScreen } from './screens/WikiHistoryScreen';
import { WikiScreen } from './screens/WikiScreen';
import { WikiVersionScreen } from './screens/WikiVersionScreen';

export { WikiPanel } from './components/WikiPanel';
export { WikiStrip } from './components/WikiStrip';

export const wikiScreens: Screens = {
  Wiki: { component: WikiScreen, path: 'rooms/:roomId/wiki' },
  WikiEditor: { component: WikiEditorScreen, path: 'rooms/:roomId/wiki/edit' },
  WikiHistory: { component: WikiHistoryScreen, path: 'rooms/:roomId/wiki/history' },
  WikiVersion: {
    component: WikiVersionScreen,
    path: 'rooms/:roomId/wiki/history/:version',
    parse: { version: Number },
  },
};
