import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeBalances } from '../../domain/claims/balances';
import type { Claim, PayerBalance } from '../../domain/claims/balances';
import { getDueReason } from '../../domain/claims/dueShares';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentCalendar } from '../../hooks/usePaymentCalendar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { DUE_REASON_TONES } from './DueShareRow';
import { ShareActions } from './ShareActions';

const AMOUNT_FIELDS = [
  'expectedCents',
  'receivedCents',
  'outstandingCents',
] as const;

function BalanceBadge({
  claim,
  balance,
}: {
  claim: Claim;
  balance: PayerBalance;
}): ReactElement {
  const { t } = useTranslation('claims');
  const calendar = usePaymentCalendar();
  const { formatMoney } = useFormatters();
  if (balance.outstandingCents === 0 && balance.writtenOffCents > 0) {
    const amount = formatMoney(balance.writtenOffCents);
    return <Badge label={t('shares.writtenOff', { amount })} />;
  }
  if (balance.outstandingCents === 0) {
    return <Badge label={t('shares.settled')} tone="success" />;
  }
  if (balance.outstandingCents < 0) {
    return <Badge label={t('shares.overpaid')} tone="advisory" />;
  }
  const reason = getDueReason(claim, balance.payer, calendar);
  return (
    <Badge
      label={t(`shares.reasons.${reason}`)}
      tone={DUE_REASON_TONES[reason]}
    />
  );
}

/** What each payer owes, has paid and still has to pay. */
export function PayerBalances({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { formatMoney } = useFormatters();
  const isDraft = claim.status === 'draft';
  return (
    <Card>
      {computeBalances(claim).map((balance, index) => {
        const payerName = t(`common:payers.${balance.payer}`);
        return (
          <Fragment key={balance.payer}>
            {index > 0 && <Divider />}
            <Row justify="space-between" gap="small" wrap>
              <Typography variant="bodyStrong">{payerName}</Typography>
              {!isDraft && <BalanceBadge claim={claim} balance={balance} />}
            </Row>
            <Row align="flex-start" gap="small">
              {AMOUNT_FIELDS.map(field => (
                <Column
                  key={field}
                  gap="none"
                  fill
                  accessible
                  aria-label={`${payerName}, ${t(`shares.${field}`)}, ${formatMoney(balance[field])}`}
                >
                  <Typography variant="secondary">
                    {t(`shares.${field}`)}
                  </Typography>
                  <Typography
                    variant={
                      field === 'outstandingCents' ? 'bodyStrong' : 'body'
                    }
                  >
                    {formatMoney(balance[field])}
                  </Typography>
                </Column>
              ))}
            </Row>
            {!isDraft && (
              <ShareActions invoiceId={claim.id} balance={balance} />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}
