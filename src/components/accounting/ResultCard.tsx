import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountingSummary } from '../../database/repositories/accountingSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Divider } from '../Divider';
import { Column } from '../Layout';
import { Typography } from '../Typography';

export function ResultCard({
  summary: { period, receivedCents, spentCents },
}: {
  summary: AccountingSummary;
}): ReactElement {
  const { t } = useTranslation('accounting');
  const { formatMoney } = useFormatters();
  const title = t('summary.receivedIn', { year: period });
  return (
    <Card>
      <Column
        gap="none"
        accessible
        aria-label={`${title}, ${formatMoney(receivedCents)}`}
      >
        <Typography color="secondaryText">{title}</Typography>
        <Typography variant="display">{formatMoney(receivedCents)}</Typography>
      </Column>
      <Divider />
      <DetailRow label={t('expenses.title')} value={formatMoney(spentCents)} />
      <DetailRow
        label={t('summary.result')}
        value={formatMoney(receivedCents - spentCents)}
        isEmphasized
      />
    </Card>
  );
}
