import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toPoints } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'checkbox' | 'radio';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SelectableCard({
  title,
  subtitle,
  leading,
  role = 'checkbox',
  isSelected,
  isDisabled,
  onPress,
}: SelectableCardProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View
      style={[
        styles.indicator,
        styles[role],
        isSelected && styles.selectedIndicator,
      ]}
    >
      {isSelected && <Icon glyph={Check} color="onPrimary" size={17} />}
    </View>
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={indicator}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.medium,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    selectedCard: { borderColor: colors.primary },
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
    selectedIndicator: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
  }),
);
