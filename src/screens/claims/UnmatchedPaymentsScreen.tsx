import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DirectPaymentRow } from '../../components/claims/DirectPaymentRow';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { memoByValue } from '../../components/memoByValue';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { listUnmatchedPayments } from '../../database/repositories/unmatchedPayments';
import type { UnmatchedPayment } from '../../database/repositories/unmatchedPayments';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';

function PaymentCardContent({
  payment,
}: {
  payment: UnmatchedPayment;
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  if (payment.remittanceId === null) {
    return (
      <Card gap="small">
        <DirectPaymentRow payment={payment} />
        <Typography variant="secondary">
          {t('unmatched.invoiceDeleted')}
        </Typography>
      </Card>
    );
  }
  return (
    <Card gap="small">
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
    </Card>
  );
}

const PaymentCard = memoByValue(PaymentCardContent);

export function UnmatchedPaymentsScreen(): ReactElement {
  const { t } = useTranslation('claims');
  const query = usePagedQuery(listUnmatchedPayments, null);
  return (
    <Screen
      header={<ScreenHeader title={t('unmatched.title')} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          query.data?.length ? (
            <Notice tone="info" message={t('unmatched.explanation')} />
          ) : null
        }
        renderItem={payment => <PaymentCard payment={payment} />}
        emptyState={
          <EmptyState
            glyph={CircleCheck}
            tone="success"
            title={t('unmatched.empty')}
          />
        }
      />
    </Screen>
  );
}
