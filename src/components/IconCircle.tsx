import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintRole } from '../theme/colors';
import type { Tone } from '../theme/colors';
import { radii, toPoints } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import type { Glyph } from './Icon';

interface IconCircleProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  glyph,
  tone = 'primary',
  size = 40,
}: IconCircleProps): ReactElement {
  const backgroundColor = useColors()[getTintRole(tone)];
  const diameter = toPoints(size);
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor, width: diameter, height: diameter },
      ]}
    >
      <Icon glyph={glyph} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
