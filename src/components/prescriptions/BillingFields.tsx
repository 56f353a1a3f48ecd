import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { FormChoiceField, FormToggleField } from '../form/FormFields';
import { Column } from '../Layout';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

const EXEMPTIONS = [
  null,
  'long_term_illness',
  'maternity',
  'work_accident',
] as const;
const CARE_LOCATIONS = ['home', 'practice'] as const;

/** The prescription's mentions that change what is billed. */
export function BillingFields({
  form: { control },
}: PrescriptionFormProps): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const { findAct } = useActCatalogue();
  const needsPriorAgreement = useWatch({ control, name: 'acts' }).some(
    ({ actCode }) =>
      findAct(actCode)?.limits.priorAgreementAfterMonths !== undefined,
  );
  return (
    <Column gap="large">
      <FormToggleField
        control={control}
        name="requiresDailyCare"
        label={t('fields.requiresDailyCare')}
        hint={t('hints.requiresDailyCare')}
      />
      <FormToggleField
        control={control}
        name="requiresNightCare"
        label={t('fields.requiresNightCare')}
        hint={t('hints.requiresNightCare')}
      />
      {needsPriorAgreement && (
        <FormToggleField
          control={control}
          name="hasPriorAgreement"
          label={t('fields.hasPriorAgreement')}
        />
      )}
      <FormChoiceField
        control={control}
        name="exemption"
        label={t('fields.exemption')}
        options={EXEMPTIONS.map(value => ({
          value,
          label: t(`exemptions.${value ?? 'none'}`),
        }))}
      />
      <FormChoiceField
        control={control}
        name="careLocation"
        label={t('fields.careLocation')}
        options={CARE_LOCATIONS.map(value => ({
          value,
          label: t(`common:careLocations.${value}`),
        }))}
      />
    </Column>
  );
}
