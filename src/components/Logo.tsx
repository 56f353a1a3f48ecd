import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../theme/colors';
import { toPoints } from '../theme/metrics';

/** The drawing of assets/logo.svg. It keeps its colours in dark mode. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={toPoints(size)}
      height={toPoints(size)}
      viewBox="0 0 96 96"
      fill="none"
    >
      <Rect width={96} height={96} rx={24} fill={lightColors.primary} />
      <Path
        d="M65 29a25.5 25.5 0 1 0 0 38"
        stroke={lightColors.onPrimary}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M50 39v18M41 48h18"
        stroke={lightColors.successDot}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </Svg>
  );
}
