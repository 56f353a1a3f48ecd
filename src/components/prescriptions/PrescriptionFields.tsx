import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Prescription } from '../../api/schema';
import { findNextVisit } from '../../database/repositories/patientVisits';
import { getTimePart } from '../../domain/dates';
import type { PrescriptionFormInput } from '../../domain/prescriptions/prescriptionFormSchema';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { FormSections } from '../form/FormSections';
import type { FormSection } from '../form/FormSections';
import { PhotoField } from '../photos/PhotoField';
import { ActFields } from './ActFields';
import { BillingFields } from './BillingFields';
import { PeriodFields } from './PeriodFields';
import { PrescriberFields } from './PrescriberFields';
import type { PrescriptionFormProps } from './PrescriptionFormProps';
import { TreatmentFields } from './TreatmentFields';

const SUNDAY = 7;

interface PrescriptionFieldsProps extends PrescriptionFormProps {
  patientId: string;
  prescriptionId?: string;
  focusField?: keyof Prescription;
}

export function PrescriptionFields({
  form,
  patientId,
  prescriptionId,
  focusField,
}: PrescriptionFieldsProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { field: photoIds } = useController({
    control: form.control,
    name: 'photoIds',
  });
  const hasSundayCare = useWatch({
    control: form.control,
    name: 'acts',
    compute: acts => acts.some(act => act.weekdays.includes(SUNDAY)),
  });
  // New acts join the visit that the patient already has.
  const usualSlotAt = useQuery(findNextVisit, patientId, useToday()).data
    ?.slotAt;

  const sections: FormSection<PrescriptionFormInput>[] = [
    {
      title: t('sections.photos'),
      fields: ['photoIds'],
      content: (
        <PhotoField
          prescriptionId={prescriptionId}
          photoIds={photoIds.value}
          onChange={photoIds.onChange}
        />
      ),
    },
    {
      title: t('sections.acts'),
      fields: ['acts'],
      content: (
        <ActFields
          form={form}
          defaultTime={usualSlotAt ? getTimePart(usualSlotAt) : undefined}
        />
      ),
    },
    {
      title: t('sections.period'),
      fields: ['startOn', 'durationDays'],
      content: <PeriodFields form={form} />,
    },
    {
      title: t('sections.prescriber'),
      fields: ['prescriberName', 'prescriberId', 'issuedOn'],
      content: <PrescriberFields form={form} patientId={patientId} />,
    },
    {
      title: t('sections.treatments'),
      fields: ['treatments'],
      content: <TreatmentFields form={form} />,
    },
    {
      title: t('sections.mentions'),
      fields: [
        'requiresDailyCare',
        'requiresNightCare',
        'hasPriorAgreement',
        'exemption',
        'careLocation',
      ],
      content: <BillingFields form={form} />,
      fold: {
        summary: t('sections.mentionsSummary'),
        glyph: BadgeEuro,
        isRelevant: hasSundayCare,
      },
    },
  ];
  return (
    <FormSections form={form} sections={sections} focusField={focusField} />
  );
}
