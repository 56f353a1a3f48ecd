import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { getTimePart } from '../../domain/dates';
import { sumAmountCents } from '../../domain/scoring/scoredLines';
import { getCareTime } from '../../domain/scoring/performedTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { InvoiceStatusBadge } from '../claims/InvoiceStatusBadge';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';

function OutcomeBadge({ entry }: { entry: RoundEntry }): ReactElement {
  const { t } = useTranslation('round');
  if (entry.visit.status === 'skipped') {
    return <Badge label={t('card.skipped')} />;
  }
  if (entry.invoiceStatus === null) {
    return <Badge label={t('card.validated')} tone="success" />;
  }
  return <InvoiceStatusBadge status={entry.invoiceStatus} />;
}

function FinishedVisitCardView({ entry }: { entry: RoundEntry }): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney } = useFormatters();
  const { visit, patient, lines } = entry;
  const isSkipped = visit.status === 'skipped';
  const description = isSkipped
    ? t(`skipReasons.${visit.skipReason ?? 'other'}`)
    : t('acts.count', { count: visit.performedActs.length });
  return (
    <Card onPress={() => navigation.navigate('Visit', { visitId: visit.id })}>
      <Row>
        {isSkipped ? (
          <IconCircle glyph={CalendarX} />
        ) : (
          <IconCircle glyph={Check} tone="success" />
        )}
        <Column gap="tiny" fill>
          <Row gap="small" align="flex-start">
            <Column fill>
              <Typography variant="bodyStrong">
                {formatFullName(patient)}
              </Typography>
            </Column>
            {lines.length > 0 && (
              <Typography variant="bodyStrong">
                {formatMoney(sumAmountCents(lines))}
              </Typography>
            )}
          </Row>
          <Row gap="small">
            <Column fill>
              <Typography variant="secondary">{`${getTimePart(getCareTime(visit))} · ${description}`}</Typography>
            </Column>
            <OutcomeBadge entry={entry} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export const FinishedVisitCard = memoByValue(FinishedVisitCardView);
