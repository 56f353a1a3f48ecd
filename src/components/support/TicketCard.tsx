import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketStatus, TicketType } from '../../api/schema';
import type { StoredTicket } from '../../database/localTables/support';
import type { TicketSummary } from '../../database/repositories/supportTickets';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { UnreadBadge } from './UnreadBadge';

type DisplayedStatus = TicketStatus | 'pending' | 'refused';

const GLYPHS: Record<TicketType, Glyph> = {
  support: ReceiptEuro,
  product: Smartphone,
  accounting: Calculator,
  reader_exchange: CreditCard,
};

const TONES: Record<DisplayedStatus, Tone> = {
  pending: 'advisory',
  refused: 'blocking',
  open: 'info',
  answered: 'success',
  closed: 'primary',
};

export function getDisplayedStatus(ticket: StoredTicket): DisplayedStatus {
  return ticket.delivery === 'sent' ? ticket.status : ticket.delivery;
}

function TicketCardView({ ticket }: { ticket: TicketSummary }): ReactElement {
  const { t } = useTranslation('support');
  const { formatDate } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const status = getDisplayedStatus(ticket);
  return (
    <Card
      onPress={() =>
        navigation.navigate('SupportChat', { ticketId: ticket.id })
      }
    >
      <Row align="flex-start">
        <IconCircle glyph={GLYPHS[ticket.type]} />
        <Column gap="small" fill>
          <Column gap="none">
            <Typography variant="cardTitle">
              {t(`types.${ticket.type}`)}
            </Typography>
            {ticket.lastMessageText !== null && (
              <Typography variant="secondary" numberOfLines={2}>
                {ticket.lastMessageText}
              </Typography>
            )}
          </Column>
          <Row wrap gap="small" justify="space-between">
            {ticket.unreadCount > 0 ? (
              <UnreadBadge count={ticket.unreadCount} />
            ) : (
              <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />
            )}
            <Typography variant="secondary">
              {formatDate(ticket.updatedAt)}
            </Typography>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export const TicketCard = memoByValue(TicketCardView);
