import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useNativeViews } from '../../hooks/useNativeViews';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { FieldBox, FieldBoxButton } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Null while nothing is chosen. */
  displayText: string | null;
  /** Where the picker opens. */
  initialValue: Date;
  onPick: (value: Date) => void;
  onClear?: () => void;
}

/** A field that opens the phone's date or time picker. */
export function PickerField({
  mode,
  displayText,
  initialValue,
  onPick,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useNativeViews();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onPick(value);
  }

  return (
    <FieldFrame {...fieldProps}>
      <FieldBox isFocused={isOpen} hasError={error !== undefined}>
        <Touchable
          aria-label={label}
          aria-valuetext={displayText ?? undefined}
          onPress={openPicker}
          style={styles.button}
        >
          <Row gap="small">
            <Icon
              glyph={mode === 'date' ? Calendar : Clock}
              color="secondaryText"
              size={18}
            />
            <Typography color={displayText === null ? 'secondaryText' : 'text'}>
              {displayText ?? t('fields.choose')}
            </Typography>
          </Row>
        </Touchable>
        {onClear && displayText !== null && (
          <FieldBoxButton
            glyph={X}
            label={t('actions.clearField', { label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={initialValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
});
