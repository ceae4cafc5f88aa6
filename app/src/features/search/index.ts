import type { Screens } from '../../shared/routes';

export const searchScreens: Screens = {};
