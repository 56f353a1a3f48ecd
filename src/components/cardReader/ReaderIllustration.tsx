import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { toPoints } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** A green card in a reader that emits a signal. */
export function ReaderIllustration(): ReactElement {
  const colors = useColors();
  const size = toPoints(168);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.primaryTint} />
        <Rect
          x={59}
          y={26}
          width={50}
          height={70}
          rx={7}
          fill={colors.successDot}
        />
        <Rect
          x={76}
          y={52}
          width={16}
          height={19}
          rx={4}
          fill={colors.advisoryDot}
        />
        <Path
          d="M69 38h30"
          stroke={colors.onBackdrop}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect
          x={48}
          y={78}
          width={72}
          height={62}
          rx={14}
          fill={colors.primary}
        />
        <Path
          d="M76 102l16 15-8 7V95l8 7-16 15"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M130 98q6 10 0 20M139 92q10 16 0 32M38 98q-6 10 0 20M29 92q-10 16 0 32"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.5}
        />
      </Svg>
    </View>
  );
}
