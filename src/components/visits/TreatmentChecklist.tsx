import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tickTreatment } from '../../actions/visits/tickTreatment';
import type { GivenTreatment } from '../../api/schema';
import type { RoundEntry } from '../../database/repositories/round';
import { useEntryAction } from '../../hooks/useEntryAction';
import { IconCircle } from '../IconCircle';
import { Section } from '../Section';
import { SelectableCard } from '../SelectableCard';

interface TreatmentItem {
  treatment: GivenTreatment;
  instructions: string;
  isGiven: boolean;
}

/** A treatment that was given stays listed, even if its prescription has changed since. */
function listItems({ visit, dueTreatments }: RoundEntry): TreatmentItem[] {
  const items = new Map<string, TreatmentItem>();
  for (const { id, drug, dose, schedule } of dueTreatments) {
    items.set(id, {
      treatment: { treatmentId: id, drug, dose },
      instructions: schedule,
      isGiven: false,
    });
  }
  for (const treatment of visit.givenTreatments) {
    const instructions = items.get(treatment.treatmentId)?.instructions ?? '';
    items.set(treatment.treatmentId, {
      treatment,
      instructions,
      isGiven: true,
    });
  }
  return [...items.values()];
}

export function TreatmentChecklist({
  entry,
}: {
  entry: RoundEntry;
}): ReactElement | null {
  const { t } = useTranslation('visit');
  const saveTick = useEntryAction(tickTreatment);
  const items = listItems(entry);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('treatments.title')}>
      {items.map(({ treatment, instructions, isGiven }) => (
        <SelectableCard
          key={treatment.treatmentId}
          title={treatment.drug}
          subtitle={[treatment.dose, instructions].filter(Boolean).join(' · ')}
          leading={<IconCircle glyph={Pill} tone="info" />}
          isSelected={isGiven}
          onPress={() => saveTick(entry.visit.id, treatment, !isGiven)}
        />
      ))}
    </Section>
  );
}
