import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { toPoints } from '../theme/metrics';
import { useColors } from '../theme/useColors';

/** An icon imported from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorRole;
  size?: number;
}

export function Icon({
  glyph: GlyphComponent,
  color = 'primary',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={toPoints(size)} />
    </View>
  );
}
