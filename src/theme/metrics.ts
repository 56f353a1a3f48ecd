import { Dimensions } from 'react-native';

const DESIGN_FRAME = { width: 430, height: 932 };
const MIN_SCALE = 0.92;
const MAX_SCALE = 1.1;

const { width, height } = Dimensions.get('window');
const frameScale = Math.min(
  width / DESIGN_FRAME.width,
  height / DESIGN_FRAME.height,
);
const scale = Math.min(Math.max(frameScale, MIN_SCALE), MAX_SCALE);

/** Converts a length in the design frame to points, within bounds that keep text readable. */
export function toPoints(designLength: number): number {
  return Math.round(designLength * scale);
}

export const spacing = {
  none: 0,
  tiny: toPoints(4),
  small: toPoints(8),
  /** Between list items. */
  medium: toPoints(12),
  /** Inside cards and between sections. */
  large: toPoints(16),
  gutter: toPoints(20),
  huge: toPoints(32),
};

export type Spacing = keyof typeof spacing;

export const radii = { field: 12, card: 16, sheet: 24, round: 999 };

export const sizes = {
  /** Never scaled down. */
  touchTarget: 44,
  button: toPoints(52),
  field: toPoints(56),
  avatar: toPoints(48),
  roundButton: toPoints(40),
  centerTabButton: toPoints(56),
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 720,
};

export const shadows = {
  card: '0 2px 6px rgba(26, 29, 31, 0.04)',
  raised: '0 4px 12px rgba(26, 29, 31, 0.18)',
};
