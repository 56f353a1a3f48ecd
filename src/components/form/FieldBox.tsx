import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import type { LabeledAction } from '../Button';
import { Icon } from '../Icon';
import type { Glyph } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

interface FieldBoxProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** The outline of an input. */
export function FieldBox({
  isFocused,
  hasError,
  children,
}: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap="small"
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </Row>
  );
}

/** An icon button at the end of a FieldBox. */
export function FieldBoxButton({
  glyph,
  label,
  onPress,
}: LabeledAction & { glyph: Glyph }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon glyph={glyph} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    box: {
      minHeight: sizes.field,
      paddingHorizontal: spacing.large,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.blocking },
    button: { alignItems: 'center', marginRight: -spacing.medium },
  }),
);
