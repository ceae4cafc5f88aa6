import { createLazyPage } from '../../components';
import type { Screens } from '../../shared/routes';
import { wikiModule } from './wikiModule';

export { WikiStrip } from './components/WikiStrip';

export const WikiPanel = createLazyPage(wikiModule, (pages) => pages.WikiPanel);

export const wikiScreens: Screens = {
  Wiki: {
    component: createLazyPage(wikiModule, (pages) => pages.WikiScreen),
    path: 'rooms/:roomId/wiki',
  },
  WikiEditor: {
    component: createLazyPage(wikiModule, (pages) => pages.WikiEditorScreen),
    path: 'rooms/:roomId/wiki/edit',
  },
  WikiHistory: {
    component: createLazyPage(wikiModule, (pages) => pages.WikiHistoryScreen),
    path: 'rooms/:roomId/wiki/history',
  },
  WikiVersion: {
    component: createLazyPage(wikiModule, (pages) => pages.WikiVersionScreen),
    path: 'rooms/:roomId/wiki/history/:version',
    parse: { version: Number },
  },
};
