import { createLazyModule } from '../../shared/lazyModule';

export const wikiModule = createLazyModule(() => import('./wikiPages'));
