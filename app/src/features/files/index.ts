import type { Screens } from '../../shared/routes';

export const fileScreens: Screens = {};
