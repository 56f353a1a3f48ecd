import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignPaymentSheet } from '../../components/claims/AssignPaymentSheet';
import { UnmatchedPaymentCard } from '../../components/claims/UnmatchedPaymentCard';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listUnmatchedPayments } from '../../database/repositories/unmatchedPayments';
import type { UnmatchedPayment } from '../../database/repositories/unmatchedPayments';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function UnmatchedPaymentsScreen(): ReactElement {
  const { t } = useTranslation('claims');
  const query = usePagedQuery(listUnmatchedPayments, null);
  const [paymentToAssign, setPaymentToAssign] =
    useState<UnmatchedPayment | null>(null);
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
        renderItem={payment => (
          <UnmatchedPaymentCard
            payment={payment}
            onAssign={setPaymentToAssign}
          />
        )}
        emptyState={
          <EmptyState
            glyph={CircleCheck}
            tone="success"
            title={t('unmatched.empty')}
          />
        }
      />
      {paymentToAssign && (
        <AssignPaymentSheet
          payment={paymentToAssign}
          onClose={() => setPaymentToAssign(null)}
        />
      )}
    </Screen>
  );
}
