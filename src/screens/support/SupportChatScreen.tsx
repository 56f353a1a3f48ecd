import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMessage } from '../../actions/support/addMessage';
import { markTicketRead } from '../../actions/support/markTicketRead';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ExchangeSummary } from '../../components/support/ExchangeSummary';
import { MessageComposer } from '../../components/support/MessageComposer';
import { MessageList } from '../../components/support/MessageList';
import { getDisplayedStatus } from '../../components/support/TicketCard';
import type { StoredMessage } from '../../database/localTables/support';
import {
  findTicket,
  listMessages,
} from '../../database/repositories/supportTickets';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';

function useReadReceipt(
  ticketId: string,
  messages: StoredMessage[] | undefined,
): void {
  const { runAction, sync } = useRuntime();
  const lastReplyAt = messages?.find(
    message => message.agentName !== null,
  )?.sentAt;
  useEffect(() => {
    if (lastReplyAt !== undefined) {
      // If this fails, the replies stay unread until the chat is opened again.
      runAction(markTicketRead, ticketId, lastReplyAt).then(
        sync.requestSync,
        () => {},
      );
    }
  }, [runAction, sync, ticketId, lastReplyAt]);
}

export function SupportChatScreen({
  navigation,
  route,
}: ScreenProps<'SupportChat'>): ReactElement {
  const { ticketId } = route.params;
  const { t } = useTranslation('support');
  const { runAction } = useRuntime();
  const isOnline = useIsOnline();
  const ticket = useQuery(findTicket, ticketId).data;
  const messagesQuery = usePagedQuery(listMessages, ticketId);
  useReadReceipt(ticketId, messagesQuery.data);

  useEffect(() => {
    // Sync merges an exchange into the one that another phone had already requested.
    if (ticket === null) {
      navigation.popTo('Support');
    }
  }, [navigation, ticket]);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={ticket ? t(`types.${ticket.type}`) : t('title')}
          subtitle={
            ticket ? t(`statuses.${getDisplayedStatus(ticket)}`) : undefined
          }
        />
      }
      footer={
        <>
          {!isOnline && (
            <Notice
              tone="advisory"
              glyph={CloudOff}
              message={t('chat.offline')}
            />
          )}
          {ticket?.status === 'closed' && (
            <Notice tone="primary" message={t('chat.closed')} />
          )}
          <MessageComposer
            label={t('chat.message')}
            onSend={text => runAction(addMessage, ticketId, text)}
          />
        </>
      }
    >
      <QueryContent query={messagesQuery}>
        {messages => (
          <MessageList
            messages={messages}
            onLoadMore={messagesQuery.loadMore}
            introduction={
              ticket?.type === 'reader_exchange' ? (
                <ExchangeSummary ticket={ticket} />
              ) : null
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
