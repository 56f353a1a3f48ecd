import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { textStyles } from '../theme/typography';
import type { TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

/** iOS goes up to 3.6, at which a screen's header and footer leave no room for its content. */
export const MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = variant === 'secondary' ? 'secondaryText' : 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Long text wraps inside a row instead of pushing its neighbours out.
  text: { flexShrink: 1 },
});
