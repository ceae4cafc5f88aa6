import { getIconPath, ICON_LIMITS, type Person } from '@kairan/contract';
import { Avatar } from '../../../components/ui';
import { useAccount } from '../../../core/session';

const MAX_PIXEL_RATIO = 3;

interface Props {
  person: Person | undefined;
  size: number;
}

export function PersonAvatar({ person, size }: Props) {
  const { serverUrl } = useAccount().http;
  const iconSize = size * MAX_PIXEL_RATIO > ICON_LIMITS.sidePx.small ? 'large' : 'small';
  const imageUri = person?.iconUrl ? serverUrl + getIconPath(person.iconUrl, iconSize) : undefined;
  return <Avatar name={person?.displayName ?? ''} size={size} imageUri={imageUri} />;
}
