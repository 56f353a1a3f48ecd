import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setRemittanceReconciled } from '../../actions/accounting/setRemittanceReconciled';
import type { Remittance } from '../../api/schema';
import { ReceiptCard } from '../../components/accounting/ReceiptCard';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { FallbackScreen } from '../../components/FallbackScreen';
import { ToggleField } from '../../components/form/ToggleField';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { getRecord } from '../../database/readRecords';
import { listRemittanceReceipts } from '../../database/repositories/receipts';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

function RemittanceSummary({
  remittance,
}: {
  remittance: Remittance;
}): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const { formatMoney, formatDate } = useFormatters();
  const setReconciled = useEntryAction(setRemittanceReconciled);
  const { id, payer, paidOn, reference, reconciledOn } = remittance;
  return (
    <Column gap="large">
      <Card gap="small">
        <Typography variant="display">
          {formatMoney(remittance.amountCents)}
        </Typography>
        <DetailRow
          label={t('book.columns.payer')}
          value={t(`common:payers.${payer}`)}
        />
        <DetailRow label={t('book.columns.date')} value={formatDate(paidOn)} />
        <DetailRow label={t('book.columns.reference')} value={reference} />
        <Divider />
        <ToggleField
          label={t('remittances.onStatement')}
          hint={
            reconciledOn === null
              ? undefined
              : t('remittances.reconciledOn', {
                  date: formatDate(reconciledOn),
                })
          }
          value={reconciledOn !== null}
          onChange={isReconciled => setReconciled(id, isReconciled)}
        />
      </Card>
      <Typography variant="cardTitle" role="heading">
        {t('remittances.invoices')}
      </Typography>
    </Column>
  );
}

export function RemittanceDetailScreen({
  route,
}: ScreenProps<'RemittanceDetail'>): ReactElement {
  const { t } = useTranslation('accounting');
  const { remittanceId } = route.params;
  const query = useQuery(getRecord<'remittance'>, 'remittance', remittanceId);
  const receiptsQuery = usePagedQuery(listRemittanceReceipts, remittanceId);
  if (query.data === undefined) {
    return (
      <FallbackScreen title={t('remittances.detailTitle')} query={query} />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('remittances.detailTitle')} />}
      isScrollable={false}
    >
      <PagedList
        query={receiptsQuery}
        header={<RemittanceSummary remittance={query.data} />}
        renderItem={receipt => <ReceiptCard receipt={receipt} />}
        emptyState={
          <EmptyState
            glyph={CloudDownload}
            title={t('remittances.noInvoices')}
          />
        }
      />
    </Screen>
  );
}
