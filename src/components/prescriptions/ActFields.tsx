import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalTime } from '../../domain/dates';
import {
  createActInput,
  MAX_ACT_COUNT,
} from '../../domain/prescriptions/prescriptionFormSchema';
import { suggestTime } from '../../domain/prescriptions/suggestTime';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { ActPickerSheet } from '../acts/ActPickerSheet';
import { Button } from '../Button';
import { FieldError } from '../form/FieldFrame';
import { Column } from '../Layout';
import { ActScheduleCard } from './ActScheduleCard';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

interface ActFieldsProps extends PrescriptionFormProps {
  /** The time offered for the first act. */
  defaultTime?: LocalTime;
}

export function ActFields({
  form,
  defaultTime = suggestTime([]),
}: ActFieldsProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { getActLabel } = useActCatalogue();
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'acts',
    keyName: 'key',
  });
  const { errors } = useFormState({ control, name: 'acts' });
  const errorMessage = errors.acts?.message ?? errors.acts?.root?.message;
  const [isPicking, setIsPicking] = useState(false);

  function addAct(actCode: string): void {
    // The acts of one prescription are usually done in the same visit.
    const time = getValues('acts')[0]?.times[0] ?? defaultTime;
    append(createActInput(actCode, time), { shouldFocus: false });
  }

  return (
    <Column>
      {fields.map(({ key, actCode }, index) => (
        <ActScheduleCard
          key={key}
          form={form}
          index={index}
          name={getActLabel(actCode)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_ACT_COUNT && (
        <Button
          label={t('form.addAct')}
          glyph={Plus}
          variant="secondary"
          isCompact
          onPress={() => setIsPicking(true)}
        />
      )}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {isPicking && (
        <ActPickerSheet onPick={addAct} onClose={() => setIsPicking(false)} />
      )}
    </Column>
  );
}
