import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExchangeStatus } from '../../api/schema';
import type { StoredTicket } from '../../database/localTables/support';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { ResendButton } from './ResendButton';

const TONES: Record<ExchangeStatus | 'pending', Tone> = {
  pending: 'advisory',
  requested: 'info',
  completed: 'success',
  cancelled: 'primary',
};

interface ExchangeSummaryProps {
  ticket: StoredTicket;
  children?: ReactNode;
}

/** The state and deadline of a reader_exchange ticket. */
export function ExchangeSummary({
  ticket,
  children,
}: ExchangeSummaryProps): ReactElement {
  const { t } = useTranslation('support');
  const { formatDateTime } = useFormatters();
  const { dueBy, exchangeStatus } = ticket;
  const status =
    dueBy === null || exchangeStatus === null ? 'pending' : exchangeStatus;
  return (
    <Card>
      <Row>
        <IconCircle glyph={CreditCard} tone={TONES[status]} />
        <Column gap="tiny" fill>
          <Typography variant="cardTitle">
            {t('types.reader_exchange')}
          </Typography>
          <Row wrap gap="tiny">
            <Badge
              label={t(`exchange.statuses.${status}`)}
              tone={TONES[status]}
            />
            <Badge label={t('exchange.free')} tone="success" />
          </Row>
        </Column>
      </Row>
      {dueBy !== null && (
        <Column gap="tiny">
          <DetailRow
            label={t('exchange.openedAt')}
            value={formatDateTime(ticket.openedAt)}
          />
          {status === 'requested' && (
            <DetailRow
              label={t('exchange.dueBy')}
              value={formatDateTime(dueBy)}
              valueColor="info"
            />
          )}
        </Column>
      )}
      <Typography variant="secondary">
        {t(`exchange.hints.${status}`)}
      </Typography>
      {ticket.delivery === 'refused' && <ResendButton ticketId={ticket.id} />}
      {children}
    </Card>
  );
}
