import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listPrescribers } from '../../database/repositories/prescriptions';
import { validatePrescriberId } from '../../domain/identifiers/validatePrescriberId';
import { suggestPrescribers } from '../../domain/prescriptions/suggestPrescribers';
import type { Prescriber } from '../../domain/prescriptions/suggestPrescribers';
import { useQuery } from '../../hooks/useQuery';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FormDateField, FormTextField } from '../form/FormFields';
import { Notice } from '../Notice';
import {
  IDENTIFIER_INPUT_PROPS,
  NAME_INPUT_PROPS,
} from '../patients/inputProps';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

interface PrescriberFieldsProps extends PrescriptionFormProps {
  /** This patient's prescribers are suggested first. */
  patientId?: string | null;
}

export function PrescriberFields({
  form,
  patientId = null,
}: PrescriberFieldsProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { control, setValue } = form;
  const [prescriberId, prescriberName] = useWatch({
    control,
    name: ['prescriberId', 'prescriberName'],
  });
  const { touchedFields } = useFormState({ control, name: 'prescriberId' });
  // An RPPS starts with 10, and its first nine digits would fail the check.
  const isTypingRpps =
    !touchedFields.prescriberId && /^10\d{7}$/.test(prescriberId);
  const isMistyped =
    !isTypingRpps &&
    validatePrescriberId(prescriberId) === 'invalid_check_digit';
  const { data: prescribers = [] } = useQuery(listPrescribers, patientId);
  const suggestions = suggestPrescribers(prescribers, {
    prescriberId,
    prescriberName,
  });

  function selectPrescriber(prescriber: Prescriber): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('prescriberId', prescriber.prescriberId, options);
    setValue('prescriberName', prescriber.prescriberName ?? '', options);
  }

  return (
    <Card gap="large">
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(prescriber => (
            <Chip
              key={prescriber.prescriberId}
              label={prescriber.prescriberName ?? prescriber.prescriberId}
              isSelected={prescriber.prescriberId === prescriberId}
              onPress={() => selectPrescriber(prescriber)}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="prescriberName"
        label={t('fields.prescriberName')}
        isOptional
      />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="prescriberId"
        label={t('fields.prescriberId')}
        hint={t('hints.prescriberId')}
      />
      {isMistyped && (
        <Notice tone="advisory" message={t('form.checkDigitWarning')} />
      )}
      <FormDateField
        control={control}
        name="issuedOn"
        label={t('fields.issuedOn')}
      />
    </Card>
  );
}
