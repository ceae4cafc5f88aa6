import type { ScreenProps } from '../../../shared/routes';
import { WikiPanel } from '../components/WikiPanel';

export function WikiScreen({ route }: ScreenProps<'Wiki'>) {
  return <WikiPanel roomId={route.params.roomId} />;
}
