import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { StoredMessage } from '../../database/localTables/support';
import { addLocalDays, toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { spacing } from '../../theme/metrics';
import { Column } from '../Layout';
import { screenContentStyle } from '../Screen';
import { Typography } from '../Typography';
import { MessageBubble } from './MessageBubble';

function getSentDate(message: StoredMessage): LocalDate {
  return toLocalDate(new Date(message.sentAt));
}

function DateHeader({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('support');
  const { formatDate } = useFormatters();
  const today = useToday();
  const relativeLabels = {
    [today]: t('chat.today'),
    [addLocalDays(today, -1)]: t('chat.yesterday'),
  };
  return (
    <Typography variant="secondary" align="center" style={styles.dateHeader}>
      {relativeLabels[date] ?? formatDate(date)}
    </Typography>
  );
}

interface MessageListProps {
  /** Newest first. */
  messages: StoredMessage[];
  onLoadMore: () => void;
  /** Shown above the oldest message. */
  introduction: ReactElement | null;
}

export function MessageList({
  messages,
  onLoadMore,
  introduction,
}: MessageListProps): ReactElement {
  function renderMessage(message: StoredMessage, index: number): ReactElement {
    const date = getSentDate(message);
    const previous = messages.at(index + 1);
    const startsDay = previous === undefined || getSentDate(previous) !== date;
    return (
      <Column gap="small">
        {startsDay && <DateHeader date={date} />}
        <MessageBubble message={message} />
      </Column>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => renderMessage(item, index)}
      onEndReached={onLoadMore}
      ListFooterComponent={introduction}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted: flex-end keeps a short conversation at the top.
  content: {
    justifyContent: 'flex-end',
    gap: spacing.small,
    paddingBottom: spacing.large,
  },
  dateHeader: { paddingTop: spacing.small },
});
