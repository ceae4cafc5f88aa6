import type { Screens } from '../../shared/routes';
import { PersonScreen } from './screens/PersonScreen';

export { Directory } from './components/Directory';
export { PeoplePicker } from './components/PeoplePicker';
export { PersonAvatar } from './components/PersonAvatar';
export { PersonRow } from './components/PersonRow';
export { SelectedPeople } from './components/SelectedPeople';
export { formatAffiliation } from './formatAffiliation';
export { usePeopleSelection } from './hooks/usePeopleSelection';
export { useCreateRoom } from './hooks/useCreateRoom';
export { useOpenDirectChat } from './hooks/useOpenDirectChat';

export const peopleScreens: Screens = {
  Profile: { component: PersonScreen, path: 'people/:userId' },
};
