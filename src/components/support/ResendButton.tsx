import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resendTicket } from '../../actions/support/resendTicket';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';

export function ResendButton({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation('support');
  const { runAction } = useRuntime();
  const resend = useTask(() => runAction(resendTicket, ticketId));
  return (
    <Button
      label={t('chat.refused')}
      variant="danger"
      isCompact
      onPress={resend.run}
    />
  );
}
