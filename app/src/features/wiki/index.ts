import type { Screens } from '../../shared/routes';

export const wikiScreens: Screens = {};
