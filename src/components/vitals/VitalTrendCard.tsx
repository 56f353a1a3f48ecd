import { useState } from 'react';
import type { ReactElement } from 'react';
import type { VitalSign } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';
import { VitalChart } from './VitalChart';

interface VitalTrendCardProps {
  title: string;
  unit: string;
  /** One series, or two for blood pressure. */
  series: VitalSign[][];
}

/** A vital's latest value and its chart. A tap lists the values. Renders nothing without a reading. */
export function VitalTrendCard({
  title,
  unit,
  series,
}: VitalTrendCardProps): ReactElement | null {
  const { formatNumber, formatDateTime } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const signsByVisit = new Map(series.flat().map(sign => [sign.visitId, sign]));
  const measurements = [...signsByVisit.values()].sort((first, second) =>
    second.measuredAt.localeCompare(first.measuredAt),
  );
  const [latest] = measurements;
  if (latest === undefined) {
    return null;
  }

  function formatMeasurement(visitId: string): string {
    const texts = series.map(signs => {
      const sign = signs.find(candidate => candidate.visitId === visitId);
      return sign ? formatNumber(sign.value) : '–';
    });
    return `${texts.join('/')}\u00a0${unit}`;
  }

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={formatDateTime(latest.measuredAt)}
        trailing={
          <Typography variant="cardTitle">
            {formatMeasurement(latest.visitId)}
          </Typography>
        }
        onPress={() => setIsListOpen(true)}
      />
      {measurements.length > 1 && <VitalChart series={series} />}
      {isListOpen && (
        <BottomSheet title={title} onClose={() => setIsListOpen(false)}>
          {measurements.map(({ visitId, measuredAt }) => (
            <DetailRow
              key={visitId}
              label={formatDateTime(measuredAt)}
              value={formatMeasurement(visitId)}
            />
          ))}
        </BottomSheet>
      )}
    </Card>
  );
}
