import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VitalSignType } from '../../api/schema';
import type { VitalEntry } from '../../domain/vitals/vitalEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { parseDecimal } from '../../utils/fieldSchemas';
import { TextField } from '../form/TextField';
import { Column } from '../Layout';

interface VitalFieldProps {
  type: VitalSignType;
  entry: VitalEntry | undefined;
  isFlagged: boolean;
  onChange: (text: string) => void;
  onBlur: () => void;
}

export function VitalField({
  type,
  entry,
  isFlagged,
  onChange,
  onBlur,
}: VitalFieldProps): ReactElement {
  const { t } = useTranslation(['vitals', 'common']);
  const { formatNumber } = useFormatters();
  const { text = '', value = null, source } = entry ?? {};
  const unit = t(`units.${type}`);

  function getError(): string | undefined {
    if (value === null && text.trim() !== '') {
      return t('common:validation.invalid');
    }
    return isFlagged ? t('flagged.fieldError') : undefined;
  }

  function getHint(): string | undefined {
    if (source === 'voice') {
      return t('dictated');
    }
    const isConverted = value !== null && value !== parseDecimal(text);
    return isConverted ? `= ${formatNumber(value)} ${unit}` : undefined;
  }

  return (
    <Column fill>
      <TextField
        label={t(`types.${type}`)}
        unit={unit}
        value={text}
        error={getError()}
        hint={getHint()}
        inputMode="decimal"
        maxLength={5}
        selectTextOnFocus
        onChange={onChange}
        onBlur={onBlur}
      />
    </Column>
  );
}
