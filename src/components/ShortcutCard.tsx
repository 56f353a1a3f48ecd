import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ShortcutCardProps extends LabeledAction {
  glyph: Glyph;
  glyphColor?: ColorRole;
  background: ColorRole;
  value?: string;
}

/** A pastel tile that shares a Row with its siblings. */
export function ShortcutCard({
  glyph,
  glyphColor,
  background,
  label,
  value,
  onPress,
}: ShortcutCardProps): ReactElement {
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor }]}
    >
      <Icon glyph={glyph} color={glyphColor} />
      {value !== undefined && (
        <Typography variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Typography>
      )}
      <Typography variant="secondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.tiny,
    padding: spacing.medium,
    borderRadius: radii.card,
  },
});
