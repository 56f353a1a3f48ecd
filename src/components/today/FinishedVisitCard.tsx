import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { getTimePart } from '../../domain/dates';
import { getVisitTime } from '../../domain/visits/visitState';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { InvoiceStatusBadge } from '../claims/InvoiceStatusBadge';
import { IconCircle } from '../IconCircle';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';

function VisitOutcome({ entry }: { entry: RoundEntry }): ReactElement {
  const { t } = useTranslation('round');
  const { formatMoney } = useFormatters();
  if (entry.visit.status === 'skipped') {
    return <Badge label={t('card.skipped')} />;
  }
  if (entry.invoiceStatus === null) {
    return <Badge label={t('card.validated')} tone="success" />;
  }
  return (
    <Column gap="tiny" align="flex-end">
      <Typography variant="bodyStrong">
        {formatMoney(entry.amountCents)}
      </Typography>
      <InvoiceStatusBadge status={entry.invoiceStatus} />
    </Column>
  );
}

interface FinishedVisitCardProps {
  entry: RoundEntry;
  actSummary: string;
}

function FinishedVisitCardView({
  entry,
  actSummary,
}: FinishedVisitCardProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation<RootNavigation>();
  const { visit, patient } = entry;
  const isSkipped = visit.status === 'skipped';
  const description = isSkipped
    ? t(`skipReasons.${visit.skipReason ?? 'other'}`)
    : actSummary;
  return (
    <Card onPress={() => navigation.navigate('Visit', { visitId: visit.id })}>
      <ListRow
        title={formatFullName(patient)}
        subtitle={`${getTimePart(getVisitTime(visit))} · ${description}`}
        leading={
          isSkipped ? (
            <IconCircle glyph={CalendarX} />
          ) : (
            <IconCircle glyph={Check} tone="success" />
          )
        }
        trailing={<VisitOutcome entry={entry} />}
      />
    </Card>
  );
}

export const FinishedVisitCard = memoByValue(FinishedVisitCardView);
