import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Prescription } from '../../api/schema';
import { countDaysBetween } from '../../domain/dates';
import { getPrescriptionState } from '../../domain/prescriptions/prescriptionState';
import type { PrescriptionState } from '../../domain/prescriptions/prescriptionState';
import { getLastCareOn } from '../../domain/scheduling/carePeriod';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Typography } from '../Typography';

const STATE_TONES: Record<PrescriptionState, Tone> = {
  upcoming: 'info',
  active: 'success',
  suspended: 'advisory',
  endingSoon: 'advisory',
  ended: 'primary',
};

/** A prescription's state and dates, and how far its care has gone. */
export function PrescriptionProgress({
  prescription,
}: {
  prescription: Prescription;
}): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { formatDate } = useFormatters();
  const today = useToday();
  const state = getPrescriptionState(prescription, today);
  const lastCareOn = getLastCareOn(prescription);
  const day = countDaysBetween(prescription.startOn, today) + 1;
  const total = countDaysBetween(prescription.startOn, lastCareOn) + 1;
  const isUnderWay = state !== 'upcoming' && state !== 'ended';
  const progressLabel = t('detail.progress', { day, total });

  return (
    <Column gap="small">
      <Row justify="space-between">
        <Badge tone={STATE_TONES[state]} label={t(`states.${state}`)} />
        {isUnderWay && <Typography variant="label">{progressLabel}</Typography>}
      </Row>
      {isUnderWay && (
        <ProgressBar label={progressLabel} value={day} max={total} />
      )}
      {total > 0 && (
        <Typography variant="secondary">
          {t('period', {
            start: formatDate(prescription.startOn),
            end: formatDate(lastCareOn),
          })}
        </Typography>
      )}
    </Column>
  );
}
