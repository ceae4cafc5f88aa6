import { createLazyModule } from '../../shared/lazyModule';

export const gestureModule = createLazyModule(() => import('./gestures/gestureViews'));
