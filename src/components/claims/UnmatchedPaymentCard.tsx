import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnmatchedPayment } from '../../database/repositories/unmatchedPayments';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { ManualPaymentRow } from './ManualPaymentRow';

interface UnmatchedPaymentCardProps {
  payment: UnmatchedPayment;
  onAssign: (payment: UnmatchedPayment) => void;
}

function TransferDetails({
  payment,
}: {
  payment: UnmatchedPayment;
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  return (
    <>
      <DetailRow
        label={t(`common:payers.${payment.payer}`)}
        value={formatMoney(payment.amountCents)}
        isEmphasized
      />
      <DetailRow
        label={t('unmatched.transferDate')}
        value={formatDate(payment.paidOn)}
      />
      {payment.reference !== null && (
        <DetailRow label={t('unmatched.reference')} value={payment.reference} />
      )}
      {payment.invoiceNumber !== null && (
        <DetailRow
          label={t('unmatched.quotedNumber')}
          value={String(payment.invoiceNumber)}
        />
      )}
    </>
  );
}

function UnmatchedPaymentCardContent({
  payment,
  onAssign,
}: UnmatchedPaymentCardProps): ReactElement {
  const { t } = useTranslation('claims');
  return (
    <Card gap="small">
      {payment.remittanceId === null ? (
        <>
          <ManualPaymentRow payment={payment} />
          <Typography variant="secondary">
            {t('unmatched.invoiceDeleted')}
          </Typography>
        </>
      ) : (
        <TransferDetails payment={payment} />
      )}
      <Button
        label={t('assignment.open')}
        variant="secondary"
        onPress={() => onAssign(payment)}
      />
    </Card>
  );
}

export const UnmatchedPaymentCard = memoByValue(UnmatchedPaymentCardContent);
