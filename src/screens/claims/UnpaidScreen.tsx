import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ClaimList } from '../../components/claims/ClaimList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { listUnpaidClaims } from '../../database/repositories/claimLists';
import { getClaimTotals } from '../../database/repositories/invoiceCounts';
import { sumUnmatchedPayments } from '../../database/repositories/unmatchedPayments';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function UnpaidScreen({
  navigation,
}: ScreenProps<'Unpaid'>): ReactElement {
  const { t } = useTranslation('claims');
  const { formatMoney } = useFormatters();
  const query = usePagedQuery(listUnpaidClaims, null);
  const total = useQuery(getClaimTotals).data?.unpaid;
  const unmatched = useQuery(sumUnmatchedPayments).data;

  const header = (
    <Column>
      {total && total.invoiceCount > 0 && (
        <Card gap="none">
          <Typography variant="display">
            {formatMoney(total.totalCents)}
          </Typography>
          <Typography color="secondaryText">
            {t('unpaid.summary', { count: total.invoiceCount })}
          </Typography>
        </Card>
      )}
      {unmatched && unmatched.paymentCount > 0 && (
        <Notice
          tone="info"
          message={t('unmatched.summary', {
            count: unmatched.paymentCount,
            amount: formatMoney(unmatched.totalCents),
          })}
          action={{
            label: t('unmatched.open'),
            onPress: () => navigation.navigate('UnmatchedPayments'),
          }}
        />
      )}
    </Column>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('unpaid.title')}
          subtitle={t('unpaid.subtitle')}
        />
      }
      isScrollable={false}
    >
      <ClaimList
        query={query}
        header={header}
        isUnpaidList
        emptyState={
          <EmptyState
            glyph={CircleCheck}
            tone="success"
            title={t('unpaid.emptyTitle')}
            message={t('unpaid.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
