import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceReview } from '../../actions/billing/reviewInvoice';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { Typography } from '../Typography';

/** The total, with the reason why Send is disabled, since the errors may be scrolled out of view. */
export function BillTotal({ review }: { review: InvoiceReview }): ReactElement {
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatters();
  const blockingCount = review.findings.filter(
    ({ severity }) => severity === 'blocking',
  ).length;
  return (
    <Row accessible justify="space-between" gap="small">
      <Row gap="small" fill wrap>
        <Typography variant="cardTitle">{t('review.total')}</Typography>
        {blockingCount > 0 && (
          <Badge
            tone="blocking"
            label={t('review.blockingCount', { count: blockingCount })}
          />
        )}
      </Row>
      <Typography variant="screenTitle">
        {formatMoney(review.invoice.totalCents)}
      </Typography>
    </Row>
  );
}
