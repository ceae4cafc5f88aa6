import type { Person } from '@kairan/contract';
import { Avatar } from '../../../components/ui';

interface Props {
  person: Person | undefined;
  size: number;
}

export function PersonAvatar({ person, size }: Props) {
  return <Avatar name={person?.displayName ?? ''} size={size} />;
}
