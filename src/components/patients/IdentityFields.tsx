import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findDuplicatePatient } from '../../database/repositories/patients';
import { normalizeIdentifier } from '../../domain/identifiers/normalizeIdentifier';
import {
  insertDateSeparators,
  parseBirthDate,
} from '../../domain/patients/birthDateText';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { Card } from '../Card';
import { ReadCardButton } from '../cardReader/ReadCardButton';
import { FormTextField } from '../form/FormFields';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { fillFromCard } from './fillFromCard';
import { IDENTIFIER_INPUT_PROPS, NAME_INPUT_PROPS } from './inputProps';
import type { PatientFormProps } from './PatientFormProps';

interface IdentityFieldsProps extends PatientFormProps {
  patientId?: string;
}

function BirthDateField({ form }: PatientFormProps): ReactElement {
  const { t } = useTranslation('patients');
  const { field, fieldState } = useController({
    control: form.control,
    name: 'birthDate',
  });
  return (
    <TextField
      ref={field.ref}
      label={t('fields.birthDate')}
      placeholder={t('hints.birthDate')}
      keyboardType="number-pad"
      value={field.value}
      onChange={text => field.onChange(insertDateSeparators(text))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

function DuplicateWarning({
  form,
  patientId,
}: IdentityFieldsProps): ReactElement | null {
  const { t } = useTranslation('patients');
  const [ssn, birthDate, birthRank] = useWatch({
    control: form.control,
    name: ['ssn', 'birthDate', 'birthRank'],
  });
  const { data: duplicate } = useQuery(findDuplicatePatient, {
    id: patientId ?? '',
    ssn: normalizeIdentifier(ssn),
    birthDate: parseBirthDate(birthDate) ?? '',
    birthRank: Number(birthRank) || 1,
  });
  return duplicate ? (
    <Notice
      tone="advisory"
      message={t('duplicate.message', { name: formatFullName(duplicate) })}
    />
  ) : null;
}

export function IdentityFields({
  form,
  patientId,
}: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  const { control, setFocus } = form;
  return (
    <Card gap="large">
      <ReadCardButton onRead={holder => fillFromCard(form, holder)} />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label={t('fields.lastName')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('firstName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label={t('fields.firstName')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <BirthDateField form={form} />
      <FormTextField
        {...IDENTIFIER_INPUT_PROPS}
        control={control}
        name="ssn"
        label={t('fields.ssn')}
        hint={t('hints.ssn')}
      />
      <DuplicateWarning form={form} patientId={patientId} />
    </Card>
  );
}
