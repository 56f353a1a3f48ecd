import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { inputTextStyle } from '../theme/typography';
import { createStylesHook, useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { MAX_FONT_SCALE } from './Typography';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="small" style={styles.field}>
      <Icon glyph={Search} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('actions.clear')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon glyph={X} color="secondaryText" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {
      paddingLeft: spacing.large,
      borderRadius: radii.field,
      backgroundColor: colors.searchField,
    },
    input: {
      ...inputTextStyle,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      color: colors.text,
    },
    clearButton: { alignItems: 'center' },
  }),
);
