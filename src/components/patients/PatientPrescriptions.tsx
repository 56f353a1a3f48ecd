import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { getPrescriptionState } from '../../domain/prescriptions/prescriptionState';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { Button } from '../Button';
import { Card } from '../Card';
import { PrescriptionCard } from '../prescriptions/PrescriptionCard';
import { TreatmentList } from '../prescriptions/TreatmentList';
import { QueryFallback } from '../QueryContent';
import { Section } from '../Section';
import { Typography } from '../Typography';

const ENDED_PAGE_SIZE = 10;

/** A patient's current prescriptions and treatments. Ended prescriptions are shown on request. */
export function PatientPrescriptions({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation('patients');
  const today = useToday();
  const { getActLabel } = useActCatalogue();
  const query = useQuery(listPrescriptions, patient.id);
  const [endedLimit, setEndedLimit] = useState(0);
  if (query.data === undefined) {
    return <QueryFallback query={query} />;
  }
  const latestFirst = [...query.data].reverse();
  const ended = latestFirst.filter(
    prescription => getPrescriptionState(prescription, today) === 'ended',
  );
  const current = latestFirst.filter(
    prescription => !ended.includes(prescription),
  );
  const treatments = current
    .flatMap(prescription => prescription.treatments)
    .filter(({ endOn }) => endOn >= today);

  return (
    <>
      <Section title={t('sections.prescriptions')}>
        {current.length === 0 && patient.deletedAt === null && (
          <Card>
            <Typography color="secondaryText">
              {t('detail.noPrescription')}
            </Typography>
          </Card>
        )}
        {[...current, ...ended.slice(0, endedLimit)].map(prescription => (
          <PrescriptionCard
            key={prescription.id}
            prescription={prescription}
            getActLabel={getActLabel}
          />
        ))}
        {ended.length > endedLimit && (
          <Button
            label={t('detail.showEnded', { count: ended.length - endedLimit })}
            variant="text"
            isCompact
            onPress={() => setEndedLimit(endedLimit + ENDED_PAGE_SIZE)}
          />
        )}
      </Section>
      <TreatmentList treatments={treatments} />
    </>
  );
}
