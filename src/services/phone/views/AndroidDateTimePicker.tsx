import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../../views';

/** Opens the system's dialog once. The library's component would reset it whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [initialValue] = useState(value);
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue]);

  return null;
}
