import type { ScreenProps } from '../../../shared/routes';
import { BoardPanel } from '../components/BoardPanel';

export function BoardScreen({ route }: ScreenProps<'CircularBoard'>) {
  return <BoardPanel {...route.params} />;
}
