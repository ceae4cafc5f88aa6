/** Kairan's mark: a speech bubble holding the stamp of someone who has read the circular. */

import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../core/theme';

export function Mark({ size }: { size: number }) {
  const { mark, onFill } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={mark}
        d="M14 1h36a13 13 0 0 1 13 13v25a13 13 0 0 1-13 13H26L13.3 62.2A1.7 1.7 0 0 1 10.5 61v-9.5A13 13 0 0 1 1 39V14A13 13 0 0 1 14 1Z"
      />
      <G fill="none" stroke={onFill} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={32} cy={26.5} r={15} />
        <Path d="m25 27 5 5 9-10" />
      </G>
    </Svg>
  );
}
