import type { Screens } from '../../shared/routes';

export const bookmarkScreens: Screens = {};
