import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Treatment } from '../../api/schema';
import { createId } from '../../domain/identifiers/recordIds';
import {
  durationSchema,
  MAX_TREATMENT_COUNT,
} from '../../domain/prescriptions/prescriptionFormSchema';
import type { TreatmentFormInput } from '../../domain/prescriptions/treatmentFormSchema';
import { getLastCareOn } from '../../domain/scheduling/carePeriod';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import type { PrescriptionFormProps } from './PrescriptionFormProps';
import { TreatmentRow } from './TreatmentRow';
import { TreatmentSheet } from './TreatmentSheet';

export function TreatmentFields({ form }: PrescriptionFormProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { field } = useController({
    control: form.control,
    name: 'treatments',
    rules: { deps: 'acts' },
  });
  const treatments = field.value;
  const [edited, setEdited] = useState<TreatmentFormInput | null>(null);
  const isSaved = treatments.some(({ id }) => id === edited?.id);

  function openNewTreatment(): void {
    const { startOn, durationDays: durationText } = form.getValues();
    const durationDays = durationSchema.safeParse(durationText).data;
    const endOn = durationDays
      ? getLastCareOn({ startOn, durationDays, endedOn: null })
      : null;
    setEdited({
      id: createId(),
      drug: '',
      dose: '',
      schedule: '',
      times: [],
      endOn,
    });
  }

  function replaceTreatments(newTreatments: Treatment[]): void {
    field.onChange(newTreatments);
    setEdited(null);
  }

  function saveTreatment(saved: Treatment): void {
    replaceTreatments(
      isSaved
        ? treatments.map(treatment =>
            treatment.id === saved.id ? saved : treatment,
          )
        : [...treatments, saved],
    );
  }

  function removeTreatment(): void {
    replaceTreatments(treatments.filter(({ id }) => id !== edited?.id));
  }

  return (
    <Column>
      {treatments.length > 0 && (
        <Card>
          {treatments.map(treatment => (
            <TreatmentRow
              key={treatment.id}
              treatment={treatment}
              onPress={() => setEdited(treatment)}
            />
          ))}
        </Card>
      )}
      {treatments.length < MAX_TREATMENT_COUNT && (
        <Button
          label={t('form.addTreatment')}
          glyph={Plus}
          variant="secondary"
          isCompact
          onPress={openNewTreatment}
        />
      )}
      {edited && (
        <TreatmentSheet
          treatment={edited}
          visitTimes={form.getValues('acts').flatMap(act => act.times)}
          onSave={saveTreatment}
          onRemove={isSaved ? removeTreatment : undefined}
          onClose={() => setEdited(null)}
        />
      )}
    </Column>
  );
}
