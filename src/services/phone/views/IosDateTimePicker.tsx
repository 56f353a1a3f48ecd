import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { useColors } from '../../../theme/useColors';
import type { DateTimePickerProps } from '../../views';

export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('actions.confirm')}
          onPress={() => onConfirm(selectedValue)}
        />
      }
    >
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // Both locales have a 24-hour clock and weeks that start on Monday.
          locale={i18n.language === 'en' ? 'en-GB' : 'fr-FR'}
          accentColor={colors.primary}
          value={selectedValue}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </Column>
    </BottomSheet>
  );
}
