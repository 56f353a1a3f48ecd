import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { ListRow } from './ListRow';
import { SelectionIndicator } from './SelectionIndicator';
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
        trailing={<SelectionIndicator kind={role} isSelected={isSelected} />}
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
  }),
);
