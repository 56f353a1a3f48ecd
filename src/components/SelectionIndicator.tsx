import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, toPoints } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Icon } from './Icon';

interface SelectionIndicatorProps {
  kind: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionIndicator({
  kind,
  isSelected,
}: SelectionIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.indicator, styles[kind], isSelected && styles.selected]}
    >
      {isSelected && <Icon glyph={Check} color="onPrimary" size={17} />}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    indicator: {
      width: toPoints(26),
      height: toPoints(26),
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.secondaryText,
    },
    checkbox: { borderRadius: 7 },
    radio: { borderRadius: radii.round },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
