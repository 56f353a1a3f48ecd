import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ReaderExchangeCard } from '../../components/support/ReaderExchangeCard';
import { SupportContacts } from '../../components/support/SupportContacts';
import { TicketCard } from '../../components/support/TicketCard';
import { Typography } from '../../components/Typography';
import { listTicketSummaries } from '../../database/repositories/supportTickets';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

export function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation('support');
  const query = usePagedQuery(listTicketSummaries, null);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button
          label={t('newTicket.title')}
          glyph={MessageCirclePlus}
          onPress={() => navigation.navigate('NewConversation')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={ticket => <TicketCard ticket={ticket} />}
        header={
          <Column gap="large">
            <SupportContacts />
            <ReaderExchangeCard />
            <Typography variant="cardTitle" role="heading">
              {t('tickets.title')}
            </Typography>
          </Column>
        }
        emptyState={
          <EmptyState
            glyph={MessagesSquare}
            title={t('tickets.emptyTitle')}
            message={t('tickets.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
