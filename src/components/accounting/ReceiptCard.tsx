import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '../../database/repositories/receipts';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { AmountRow } from './AmountRow';

function ReceiptCardView({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney, formatDate } = useFormatters();
  const { invoiceId, amountCents } = receipt;
  const invoiceNumber = receipt.matchedNumber ?? receipt.invoiceNumber;
  const details = [
    formatDate(receipt.paidOn),
    t(`common:payers.${receipt.payer}`),
    invoiceNumber !== null && t('receipts.number', { invoiceNumber }),
  ];
  return (
    <Card
      gap="tiny"
      onPress={
        invoiceId === null
          ? undefined
          : () => navigation.navigate('ClaimDetail', { invoiceId })
      }
    >
      <AmountRow
        title={
          receipt.patientName ??
          t(invoiceId === null ? 'receipts.unmatched' : 'book.columns.invoice')
        }
        amount={formatMoney(amountCents)}
      />
      <Row wrap gap="small" justify="space-between">
        <Typography variant="secondary">
          {details.filter(Boolean).join(' · ')}
        </Typography>
        {amountCents < 0 && (
          <Badge label={t('receipts.recovery')} tone="blocking" />
        )}
      </Row>
    </Card>
  );
}

export const ReceiptCard = memoByValue(ReceiptCardView);
