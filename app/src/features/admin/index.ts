import type { Screens } from '../../shared/routes';

export const adminScreens: Screens = {};
