import type { Screens } from '../../shared/routes';
import { PersonScreen } from './screens/PersonScreen';

export { Directory, PeoplePicker } from './components/Directory';
export { PersonAvatar } from './components/PersonAvatar';
export { PersonRow } from './components/PersonRow';
export { useOpenDirectChat, useStartRoom } from './hooks/useStartRoom';

export const peopleScreens: Screens = {
  Profile: { component: PersonScreen, path: 'people/:userId' },
};
