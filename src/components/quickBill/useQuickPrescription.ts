import { useState } from 'react';
import { getDatePart, getTimePart } from '../../domain/dates';
import {
  createActInput,
  prescriptionFormSchema,
} from '../../domain/prescriptions/prescriptionFormSchema';
import type { PrescriptionFormValues } from '../../domain/prescriptions/prescriptionFormSchema';
import type { CareDetails } from '../../domain/visits/careEntries';
import { floorToQuarterHour } from '../../domain/visits/floorToQuarterHour';
import type { QuickBillInput } from '../../domain/visits/quickBillInput';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { Task } from '../../hooks/useTask';
import type { PrescriptionFormProps } from '../prescriptions/PrescriptionFormProps';

export interface QuickPrescription extends PrescriptionFormProps {
  submit: Task<[]>;
  isSeries: boolean;
  prescribedCodes: string[];
  selectSeries: (isSeries: boolean) => void;
  /** Makes the prescription list actCodes and start on the day of care. */
  prescribeActs: (actCodes: string[]) => void;
}

/** The state of the prescription step. An isolated act is a prescription of one day. */
export function useQuickPrescription(
  initialState: QuickBillInput['prescription'],
  { performedAt, careLocation }: CareDetails,
  onSubmit: (values: PrescriptionFormValues) => Promise<void>,
): QuickPrescription {
  const careDate = getDatePart(performedAt);
  const [isSeries, setIsSeries] = useState(initialState.isSeries);
  const [prescribedCodes, setPrescribedCodes] = useState(
    initialState.prescribedCodes,
  );
  const { form, submit } = useValidatedForm({
    schema: prescriptionFormSchema,
    defaultValues: initialState.values,
    onSubmit,
  });
  const { getValues, setValue } = form;

  function resetActs(actCodes: string[], asSeries: boolean): void {
    const time = getTimePart(
      asSeries ? floorToQuarterHour(performedAt) : performedAt,
    );
    const scheduledActs = asSeries && isSeries ? getValues('acts') : [];
    setValue(
      'acts',
      actCodes.map(
        actCode =>
          scheduledActs.find(act => act.actCode === actCode) ??
          createActInput(actCode, time),
      ),
    );
    setValue('startOn', careDate);
  }

  return {
    form,
    submit,
    isSeries,
    prescribedCodes,
    selectSeries(asSeries) {
      if (asSeries !== isSeries) {
        setIsSeries(asSeries);
        resetActs(prescribedCodes, asSeries);
        setValue('durationDays', asSeries ? '' : '1');
      }
    },
    prescribeActs(actCodes) {
      setPrescribedCodes(actCodes);
      resetActs(actCodes, isSeries);
      setValue('careLocation', careLocation);
      if (getValues('issuedOn') > careDate) {
        setValue('issuedOn', careDate);
      }
    },
  };
}
