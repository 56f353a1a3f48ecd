import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
  FormToggleField,
} from '../form/FormFields';
import { IDENTIFIER_INPUT_PROPS, NAME_INPUT_PROPS } from './inputProps';
import type { PatientFormProps } from './PatientFormProps';

export function CoverFields({
  form: { control },
}: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  const hasComplementaryCover = useWatch({
    control,
    name: ['complementaryId', 'memberNo', 'coverStartOn', 'coverEndOn'],
  }).some(Boolean);
  return (
    <Card gap="large">
      <FormTextField
        control={control}
        name="fundCode"
        label={t('fields.fundCode')}
        hint={t('hints.fundCode')}
        keyboardType="number-pad"
      />
      <FormToggleField
        control={control}
        name="fullExemption"
        label={t('fields.fullExemption')}
        hint={t('hints.fullExemption')}
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="complementaryId"
        label={t('fields.complementaryId')}
        hint={t('hints.complementaryId')}
        isOptional
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="memberNo"
        label={t('fields.memberNo')}
        isOptional
      />
      {hasComplementaryCover && (
        <>
          <FormDateField
            control={control}
            name="coverStartOn"
            label={t('fields.coverStartOn')}
            isOptional
          />
          <FormDateField
            control={control}
            name="coverEndOn"
            label={t('fields.coverEndOn')}
            isOptional
          />
        </>
      )}
    </Card>
  );
}

export function BeneficiaryFields({
  form: { control },
}: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  return (
    <>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="insuredName"
        label={t('fields.insuredName')}
        hint={t('hints.insuredName')}
        isOptional
      />
      <FormTextField
        control={control}
        name="birthRank"
        label={t('fields.birthRank')}
        hint={t('hints.birthRank')}
        keyboardType="number-pad"
      />
      <FormChoiceField
        control={control}
        name="fundScheme"
        label={t('fields.fundScheme')}
        options={[
          { value: 'general', label: t('fundSchemes.general') },
          { value: 'alsace_moselle', label: t('fundSchemes.alsace_moselle') },
        ]}
      />
    </>
  );
}
