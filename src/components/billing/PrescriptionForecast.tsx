import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient, Prescription } from '../../api/schema';
import { loadPrescriptionForecast } from '../../database/repositories/prescriptionForecast';
import type { VisitForecast } from '../../domain/checks/forecastPrescription';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Divider } from '../Divider';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { FindingList } from './FindingList';

interface PrescriptionForecastProps {
  patient: Patient;
  prescription: Prescription;
}

/** What a prescription will pay, and what would stop its claims. Neither record needs to be saved. */
export function PrescriptionForecast({
  patient,
  prescription,
}: PrescriptionForecastProps): ReactElement | null {
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatters();
  const { data: forecast } = useQuery(loadPrescriptionForecast, patient, {
    ...prescription,
    // Typing in fields that change no amount must not run the forecast again.
    prescriberName: null,
    treatments: [],
  });

  function formatAmount({ minCents, maxCents }: VisitForecast): string {
    const min = formatMoney(minCents);
    return minCents === maxCents
      ? min
      : t('forecast.range', { min, max: formatMoney(maxCents) });
  }

  if (forecast === undefined || prescription.acts.length === 0) {
    return null;
  }
  return (
    <>
      {forecast.visitCount > 0 && (
        <Section title={t('forecast.title')}>
          <Card gap="small">
            {forecast.amountsByTime.map(visit => (
              <DetailRow
                key={visit.time}
                label={t('forecast.visitAt', { time: visit.time })}
                value={formatAmount(visit)}
              />
            ))}
            <Divider />
            <DetailRow
              isEmphasized
              label={t('forecast.total', { count: forecast.visitCount })}
              value={formatMoney(forecast.totalCents)}
            />
            <Typography variant="secondary">
              {t(
                forecast.includesTravel
                  ? 'forecast.withTravel'
                  : 'forecast.withoutTravel',
              )}
            </Typography>
          </Card>
        </Section>
      )}
      {forecast.findings.length > 0 && (
        <FindingList findings={forecast.findings} />
      )}
    </>
  );
}
