import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFaultyReader } from '../../actions/support/reportFaultyReader';
import { findRequestedExchange } from '../../database/repositories/supportTickets';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { ExchangeSummary } from './ExchangeSummary';

function ReportPrompt(): ReactElement {
  const { t } = useTranslation('support');
  const { runAction } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const report = useTask(() => runAction(reportFaultyReader));
  return (
    <Card>
      <ListRow
        title={t('exchange.promptTitle')}
        subtitle={t('exchange.promptMessage')}
        leading={<IconCircle glyph={CreditCard} tone="advisory" />}
      />
      <Button
        label={t('exchange.report')}
        variant="secondary"
        isCompact
        isLoading={report.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('exchange.confirmTitle')}
          message={t('exchange.confirmMessage')}
          confirmLabel={t('exchange.confirm')}
          onConfirm={report.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** The "Report faulty reader" button, or the exchange in progress with its deadline. */
export function ReaderExchangeCard(): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation<RootNavigation>();
  const ticket = useQuery(findRequestedExchange).data;
  if (!ticket) {
    return <ReportPrompt />;
  }
  return (
    <ExchangeSummary ticket={ticket}>
      <Button
        label={t('exchange.openConversation')}
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate('SupportChat', { ticketId: ticket.id })
        }
      />
    </ExchangeSummary>
  );
}
