import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { durationSchema } from '../../domain/prescriptions/prescriptionFormSchema';
import { getLastCareOn } from '../../domain/scheduling/carePeriod';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FormDateField, FormTextField } from '../form/FormFields';
import { Column } from '../Layout';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

const COMMON_DURATIONS = [1, 7, 10, 15, 30, 90];

export function PeriodFields({ form }: PrescriptionFormProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { formatLongDate } = useFormatters();
  const { control, setValue } = form;
  const [startOn, durationText] = useWatch({
    control,
    name: ['startOn', 'durationDays'],
  });
  const durationDays = durationSchema.safeParse(durationText).data;
  const lastCareOn =
    durationDays && getLastCareOn({ startOn, durationDays, endedOn: null });

  return (
    <Card gap="large">
      <FormDateField
        control={control}
        name="startOn"
        label={t('fields.startOn')}
      />
      <Column gap="tiny">
        <FormTextField
          control={control}
          name="durationDays"
          label={t('fields.durationDays')}
          hint={
            lastCareOn
              ? t('hints.lastCareOn', { date: formatLongDate(lastCareOn) })
              : undefined
          }
          keyboardType="number-pad"
        />
        <ChipRow>
          {COMMON_DURATIONS.map(count => (
            <Chip
              key={count}
              label={t('dayCount', { count })}
              isSelected={count === durationDays}
              onPress={() =>
                setValue('durationDays', String(count), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      </Column>
    </Card>
  );
}
