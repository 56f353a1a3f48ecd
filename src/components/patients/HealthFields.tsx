import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDateField,
  FormTextField,
  FormToggleField,
} from '../form/FormFields';
import type { PatientFormProps } from './PatientFormProps';

export function HealthFields({
  form: { control },
}: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <>
      <FormTextField
        control={control}
        name="allergies"
        label={t('fields.allergies')}
        multiline
        isOptional
      />
      <FormToggleField
        control={control}
        name="isPalliative"
        label={t('fields.isPalliative')}
        hint={t('hints.isPalliative')}
      />
      <FormDateField
        control={control}
        name="lastBsiOn"
        label={t('fields.lastBsiOn')}
        hint={t('hints.lastBsiOn')}
        isOptional
      />
      <FormTextField
        control={control}
        name="nextVisitNote"
        label={t('fields.nextVisitNote')}
        multiline
        isOptional
      />
    </>
  );
}
