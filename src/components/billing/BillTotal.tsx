import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InvoiceReview } from '../../actions/billing/reviewInvoice';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { Typography } from '../Typography';

/** The total, with the errors or the card mode, which may be scrolled out of view when Send is tapped. */
export function BillTotal({
  review: { invoice, findings },
}: {
  review: InvoiceReview;
}): ReactElement {
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatters();
  const blockingCount = findings.filter(
    ({ severity }) => severity === 'blocking',
  ).length;
  return (
    <Row
      accessible
      role="summary"
      justify="space-between"
      gap="small"
      style={styles.total}
    >
      <Row gap="small" fill wrap>
        <Typography variant="cardTitle">{t('review.total')}</Typography>
        {blockingCount > 0 && (
          <Badge
            tone="blocking"
            label={t('review.blockingCount', { count: blockingCount })}
          />
        )}
        {blockingCount === 0 && invoice.totalCents > 0 && (
          <Badge
            tone={invoice.mode === 'card' ? 'success' : 'primary'}
            label={t(`review.modes.${invoice.mode}`)}
          />
        )}
      </Row>
      <Typography variant="screenTitle">
        {formatMoney(invoice.totalCents)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ total: { paddingBottom: spacing.tiny } });
