import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceLines } from '../../components/billing/InvoiceLines';
import { Card } from '../../components/Card';
import { BilledPrescriptions } from '../../components/claims/BilledPrescriptions';
import {
  ClaimActions,
  hasClaimActions,
} from '../../components/claims/ClaimActions';
import { ClaimSummaryCard } from '../../components/claims/ClaimSummaryCard';
import { ClaimTimeline } from '../../components/claims/ClaimTimeline';
import { ManualPaymentRow } from '../../components/claims/ManualPaymentRow';
import { PayerBalances } from '../../components/claims/PayerBalances';
import { RejectionNotice } from '../../components/claims/RejectionNotice';
import { SharePdfButton } from '../../components/claims/SharePdfButton';
import { QueryFallback } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { getClaimDetail } from '../../database/repositories/claimDetail';
import { listOpenRejections } from '../../domain/claims/rejectCodes';
import { useClaimText } from '../../hooks/useClaimText';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function ClaimDetailScreen({
  route,
}: ScreenProps<'ClaimDetail'>): ReactElement {
  const { t } = useTranslation('claims');
  const { formatTitle } = useClaimText();
  const query = useQuery(getClaimDetail, route.params.invoiceId);
  const detail = query.data;
  if (detail === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('detail.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { claim } = detail;
  const isIssued = claim.number !== null && claim.status !== 'draft';
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatTitle(claim)}
          trailing={isIssued && <SharePdfButton claim={claim} />}
        />
      }
      footer={hasClaimActions(claim) && <ClaimActions claim={claim} />}
    >
      {listOpenRejections(claim).map(rejection => (
        <RejectionNotice
          key={rejection.payer}
          rejection={rejection}
          tone="blocking"
        />
      ))}
      <ClaimSummaryCard {...detail} />
      <Section title={t('shares.title')}>
        <PayerBalances claim={claim} />
      </Section>
      {claim.manualPayments.length > 0 && (
        <Section title={t('payments.title')}>
          <Card>
            {claim.manualPayments.map(payment => (
              <ManualPaymentRow key={payment.id} payment={payment} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('timeline.title')}>
        <ClaimTimeline invoice={claim} />
      </Section>
      <Section title={t('detail.lines')}>
        <Card>
          <InvoiceLines lines={claim.lines} />
        </Card>
      </Section>
      {claim.prescriptions.length > 0 && <BilledPrescriptions {...detail} />}
    </Screen>
  );
}
