import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { spacing, toPoints } from '../../theme/metrics';
import { inputTextStyle } from '../../theme/typography';
import { createStylesHook, useColors } from '../../theme/useColors';
import { removeNulCharacters } from '../../utils/fieldSchemas';
import { Column } from '../Layout';
import { MAX_FONT_SCALE, Typography } from '../Typography';
import { FieldBox, FieldBoxButton } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<
      TextInputProps,
      'style' | 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'
    > {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** Shown after the text, such as km. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  onChange,
  onBlur,
  unit,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          {...inputProps}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onChangeText={text => onChange(removeNulCharacters(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit !== undefined && (
          <Column>
            <Typography variant="secondary">{unit}</Typography>
          </Column>
        )}
        {secureTextEntry && (
          <FieldBoxButton
            glyph={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'fields.hidePassword' : 'fields.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    input: {
      ...inputTextStyle,
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      padding: 0,
      color: colors.text,
    },
    multiline: {
      minHeight: toPoints(96),
      paddingVertical: spacing.medium,
      textAlignVertical: 'top',
    },
  }),
);
