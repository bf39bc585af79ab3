import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/theme';

export function Logo({ size }: { size: number }) {
  const { amber, navy } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={amber} />
      <Path
        d="M9 34 32 11l23 23"
        fill="none"
        stroke={navy}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M32 24c-6 0-9 5-9 11 0 6-2 8-4 10h26c-2-2-4-4-4-10 0-6-3-11-9-11zM27.5 48a4.5 4.5 0 0 0 9 0z"
        fill={navy}
      />
    </Svg>
  );
}
