import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoredMessage } from '../../database/localTables/support';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { LinkedText } from '../LinkedText';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { ResendButton } from './ResendButton';

interface MessageProps {
  message: StoredMessage;
}

function AgentBubble({ message }: MessageProps): ReactElement {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <Column gap="tiny" style={[styles.bubble, styles.agentBubble]}>
      <Typography variant="label" color="primary">
        {t('chat.agent', { name: message.agentName })}
      </Typography>
      <LinkedText text={message.text} />
      <Typography variant="badge" color="secondaryText" align="right">
        {formatTime(message.sentAt)}
      </Typography>
    </Column>
  );
}

function NurseBubble({ message }: MessageProps): ReactElement {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isSent = message.delivery === 'sent';
  return (
    <Column gap="tiny" align="flex-end">
      <Column gap="tiny" style={[styles.bubble, styles.nurseBubble]}>
        <LinkedText text={message.text} color="onPrimary" />
        <Row gap="tiny" justify="flex-end">
          <Typography variant="badge" color="onPrimary">
            {isSent
              ? t('chat.sent', { time: formatTime(message.sentAt) })
              : t('chat.pending')}
          </Typography>
          <Icon glyph={isSent ? Check : Clock} color="onPrimary" size={14} />
        </Row>
      </Column>
      {message.delivery === 'refused' && (
        <ResendButton ticketId={message.ticketId} />
      )}
    </Column>
  );
}

function MessageBubbleView({ message }: MessageProps): ReactElement {
  return message.agentName === null ? (
    <NurseBubble message={message} />
  ) : (
    <AgentBubble message={message} />
  );
}

export const MessageBubble = memoByValue(MessageBubbleView);

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bubble: {
      maxWidth: '85%',
      paddingHorizontal: spacing.medium,
      paddingVertical: spacing.small,
      borderRadius: radii.card,
    },
    agentBubble: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: spacing.tiny,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    nurseBubble: {
      borderBottomRightRadius: spacing.tiny,
      backgroundColor: colors.primary,
    },
  }),
);
