import type { Screens } from '../../shared/routes';
import { TranscriptScreen } from './screens/TranscriptScreen';

export const transcriptScreens: Screens = {
  Transcript: { component: TranscriptScreen, path: 'rooms/:roomId/transcript' },
};
