import type { TextStyle } from 'react-native';
import { toPoints } from './metrics';

type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

function defineTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily: `Inter-${weight}`,
    fontSize: toPoints(fontSize),
    lineHeight: toPoints(lineHeight),
  };
}

export const textStyles = {
  display: defineTextStyle('Bold', 30, 38),
  screenTitle: defineTextStyle('Bold', 20, 26),
  cardTitle: defineTextStyle('Bold', 16, 22),
  button: defineTextStyle('SemiBold', 16, 22),
  body: defineTextStyle('Regular', 15, 22),
  bodyStrong: defineTextStyle('SemiBold', 15, 22),
  label: defineTextStyle('Medium', 14, 20),
  secondary: defineTextStyle('Regular', 13, 18),
  // Already at the smallest readable size, so not scaled.
  badge: { fontFamily: 'Inter-SemiBold', fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** For TextInput, where a line height misplaces the caret on iOS. */
export const inputTextStyle: TextStyle = {
  fontFamily: 'Inter-Regular',
  fontSize: toPoints(16),
};
