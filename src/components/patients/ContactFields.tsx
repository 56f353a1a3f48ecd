import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { FormChoiceField, FormTextField } from '../form/FormFields';
import { NAME_INPUT_PROPS } from './inputProps';
import type { PatientFormProps } from './PatientFormProps';

export function AddressFields({
  form: { control },
}: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <Card gap="large">
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        placeholder={t('hints.address')}
        autoComplete="off"
        multiline
        isOptional
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        isOptional
      />
    </Card>
  );
}

export function AccessFields({
  form: { control },
}: PatientFormProps): ReactElement {
  const { t } = useTranslation(['patients', 'common']);
  const { zone, roundTripKm } = useWatch({ control, name: 'usualTravel' });
  return (
    <>
      <FormTextField
        control={control}
        name="accessNotes"
        label={t('fields.accessNotes')}
        placeholder={t('hints.accessNotes')}
        multiline
        isOptional
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="contactName"
        label={t('fields.contactName')}
        isOptional
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('fields.contactPhone')}
        keyboardType="phone-pad"
        autoComplete="off"
        isOptional
      />
      <FormChoiceField
        control={control}
        name="usualTravel.zone"
        label={t('fields.usualTravel')}
        options={[
          { value: null, label: t('form.noTravel') },
          { value: 'plain', label: t('common:zones.plain') },
          { value: 'mountain', label: t('common:zones.mountain') },
          { value: 'urban', label: t('common:zones.urban') },
        ]}
      />
      {(zone !== null || roundTripKm !== '') && (
        <FormTextField
          control={control}
          name="usualTravel.roundTripKm"
          label={t('fields.roundTripKm')}
          keyboardType="decimal-pad"
          placeholder="0"
          unit="km"
        />
      )}
    </>
  );
}
