import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VitalSign } from '../../api/schema';
import { listRecentVitalSigns } from '../../database/repositories/vitalSigns';
import { useQuery } from '../../hooks/useQuery';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { VitalTrendCard } from './VitalTrendCard';

const MAX_POINTS_PER_SERIES = 30;

const CHARTS = [
  { titleKey: 'bloodPressure', types: ['bp_sys', 'bp_dia'] },
  { titleKey: 'types.pulse', types: ['pulse'] },
  { titleKey: 'types.temp', types: ['temp'] },
  { titleKey: 'types.glucose', types: ['glucose'] },
  { titleKey: 'types.spo2', types: ['spo2'] },
] as const;

/** One chart per vital that was measured for the patient. */
export function VitalsHistory({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const { t } = useTranslation('vitals');
  const query = useQuery(
    listRecentVitalSigns,
    patientId,
    MAX_POINTS_PER_SERIES,
  );

  function renderCharts(signs: VitalSign[]): ReactElement[] {
    return CHARTS.map(({ titleKey, types }) => (
      <VitalTrendCard
        key={titleKey}
        title={t(titleKey)}
        unit={t(`units.${types[0]}`)}
        series={types.map(type => signs.filter(sign => sign.type === type))}
      />
    ));
  }

  return (
    <QueryContent query={query}>
      {signs =>
        signs.length > 0 ? (
          renderCharts(signs)
        ) : (
          <EmptyState
            glyph={HeartPulse}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
    </QueryContent>
  );
}
