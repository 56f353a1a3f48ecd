import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountingExportButton } from '../../components/accounting/AccountingExportButton';
import { PeriodSwitcher } from '../../components/accounting/PeriodSwitcher';
import { ReceiptCard } from '../../components/accounting/ReceiptCard';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getAccountingSummary } from '../../database/repositories/accountingSummary';
import { listReceipts } from '../../database/repositories/receipts';
import type { ReceiptFilter } from '../../database/repositories/receipts';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { PAYERS } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

function MonthTotalsCard({
  month,
}: {
  month: AccountingPeriod;
}): ReactElement | null {
  const { t } = useTranslation(['accounting', 'common']);
  const { formatMoney } = useFormatters();
  const summary = useQuery(getAccountingSummary, month).data;
  if (summary === undefined) {
    return null;
  }
  return (
    <Card gap="small">
      <DetailRow
        label={t('chart.receivedCents')}
        value={formatMoney(summary.receivedCents)}
        isEmphasized
      />
      {summary.receivedByPayer.map(({ payer, amountCents }) => (
        <DetailRow
          key={payer}
          label={t(`common:payers.${payer}`)}
          value={formatMoney(amountCents)}
        />
      ))}
      <Divider />
      <DetailRow
        label={t('receipts.billedInMonth')}
        value={formatMoney(summary.billedCents)}
      />
    </Card>
  );
}

export function ReceiptsScreen({
  route,
}: ScreenProps<'Receipts'>): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const [month, setMonth] = useState(route.params.month);
  const [payer, setPayer] = useState<ReceiptFilter['payer']>('all');
  const query = usePagedQuery(listReceipts, { month, payer });
  return (
    <Screen
      header={
        <ScreenHeader title={t('receipts.title')}>
          <PeriodSwitcher period={month} onChange={setMonth} />
          <FilterPills
            options={[
              { value: 'all', label: t('all') },
              ...PAYERS.map(value => ({
                value,
                label: t(`common:payers.${value}`),
              })),
            ]}
            value={payer}
            onChange={setPayer}
          />
        </ScreenHeader>
      }
      footer={<AccountingExportButton period={month} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={<MonthTotalsCard month={month} />}
        renderItem={receipt => <ReceiptCard receipt={receipt} />}
        emptyState={
          <EmptyState
            glyph={BookOpen}
            title={t('receipts.emptyTitle')}
            message={t('receipts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
