import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listVisitsPlannedOn } from '../../database/repositories/round';
import { getDatePart, getTimePart, joinDateAndTime } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { isLoneTeleconsultation } from '../../domain/teleconsultation/teleconsultationActs';
import type {
  TeleconsultationFormInput,
  TeleconsultationPlan,
} from '../../domain/teleconsultation/teleconsultationFormSchema';
import { isVisitOpen } from '../../domain/visits/visitState';
import { useQuery } from '../../hooks/useQuery';
import { DateField } from '../form/DateField';
import { FormChoiceField } from '../form/FormFields';
import { DateTimeFields } from '../visits/DateTimeFields';

interface ScheduleFieldsProps {
  form: UseFormReturn<TeleconsultationFormInput, unknown, TeleconsultationPlan>;
  patientId: string;
}

/** A date and a time, or a date and one of the patient's visits for a teleconsultation during care. */
export function ScheduleFields({
  form,
  patientId,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'visit']);
  const [actCode, plannedAt] = useWatch({
    control: form.control,
    name: ['actCode', 'plannedAt'],
  });
  const date = getDatePart(plannedAt);
  const careVisits = (
    useQuery(listVisitsPlannedOn, date, patientId).data ?? []
  ).filter(visit => isVisitOpen(visit) && !isLoneTeleconsultation(visit));

  function setPlannedAt(value: LocalDateTime): void {
    form.setValue('plannedAt', value, { shouldDirty: true });
    form.setValue('careVisitId', null);
  }

  if (actCode !== 'teleconsultation_with_care') {
    return <DateTimeFields value={plannedAt} onChange={setPlannedAt} />;
  }
  return (
    <>
      <DateField
        label={t('visit:details.date')}
        value={date}
        onChange={newDate =>
          setPlannedAt(joinDateAndTime(newDate, getTimePart(plannedAt)))
        }
      />
      <FormChoiceField
        control={form.control}
        name="careVisitId"
        label={t('form.careVisit')}
        hint={careVisits.length === 0 ? t('form.noCareVisit') : undefined}
        options={careVisits.map(visit => ({
          value: visit.id,
          label: getTimePart(visit.plannedAt),
        }))}
      />
    </>
  );
}
