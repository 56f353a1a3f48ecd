import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailRow } from '../DetailRow';
import { Column } from '../Layout';

/** What each payer owes, for a Card. */
export function InvoiceShares({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { formatMoney } = useFormatters();
  const paidLines = invoice.lines.filter(line => line.amountCents > 0);
  const ratePercents = [
    ...new Set(paidLines.map(line => line.fundRatePercent)),
  ];
  const fundLabel =
    ratePercents.length === 0
      ? t('common:payers.fund')
      : t('shares.fundAtRate', { percent: ratePercents.join(' / ') });
  return (
    <Column gap="small">
      <DetailRow
        label={fundLabel}
        value={formatMoney(invoice.fundShareCents)}
      />
      {invoice.complementaryShareCents > 0 && (
        <DetailRow
          label={t('common:payers.complementary')}
          value={formatMoney(invoice.complementaryShareCents)}
        />
      )}
      {invoice.patientShareCents > 0 && (
        <DetailRow
          label={t('shares.patient')}
          value={formatMoney(invoice.patientShareCents)}
        />
      )}
    </Column>
  );
}
