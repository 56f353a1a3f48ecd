import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceLine, Visit } from '../../api/schema';
import { getCareTime } from '../../domain/scoring/performedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { InvoiceLineRow } from './InvoiceLines';
import { PerformedTimeSheet } from './PerformedTimeSheet';
import type { LineText } from './useLineText';

interface BilledVisitCardProps {
  visit: Visit;
  lines: InvoiceLine[];
  getLineText: (line: InvoiceLine) => LineText;
  onEdit: () => void;
}

/** One visit of a draft: its performed time, which can be changed, and its lines. */
export function BilledVisitCard({
  visit,
  lines,
  getLineText,
  onEdit,
}: BilledVisitCardProps): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDateAs, formatTime } = useFormatters();
  const [isChangingTime, setIsChangingTime] = useState(false);
  const performedAt = getCareTime(visit);
  const timeLabel = t('review.performedAt', {
    date: formatDateAs(performedAt, 'EEE d MMM'),
    time: formatTime(performedAt),
  });
  return (
    <Card>
      <Row justify="space-between" gap="small" wrap>
        <Chip
          glyph={Clock}
          label={timeLabel}
          accessibilityLabel={t('review.changeTime', { time: timeLabel })}
          onPress={() => setIsChangingTime(true)}
        />
        <IconButton
          glyph={Pencil}
          label={t('review.editCare')}
          color="primary"
          onPress={onEdit}
        />
      </Row>
      {lines.map((line, index) => (
        <Fragment key={index}>
          <Divider />
          <InvoiceLineRow
            text={getLineText(line)}
            amountCents={line.amountCents}
          />
        </Fragment>
      ))}
      {isChangingTime && (
        <PerformedTimeSheet
          visit={visit}
          onClose={() => setIsChangingTime(false)}
        />
      )}
    </Card>
  );
}
