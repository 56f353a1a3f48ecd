import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** One value of a set of choices. */
export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends LabeledAction {
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  glyph?: Glyph;
  count?: number;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  glyph,
  count,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-valuetext={count?.toString()}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="small"
        justify="center"
        style={[styles.chip, isSelected && styles.selected]}
      >
        {glyph && <Icon glyph={glyph} color={color} size={16} />}
        <Typography variant="label" color={color}>
          {label}
        </Typography>
        {Boolean(count) && (
          <Typography variant="badge" color={color}>
            {count}
          </Typography>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    chip: {
      paddingHorizontal: spacing.medium + 2,
      paddingVertical: spacing.small,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
