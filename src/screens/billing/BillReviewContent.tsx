import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceReview } from '../../actions/billing/reviewInvoice';
import { BilledVisitCard } from '../../components/billing/BilledVisitCard';
import { FindingList } from '../../components/billing/FindingList';
import { InvoiceLines } from '../../components/billing/InvoiceLines';
import { InvoiceShares } from '../../components/billing/InvoiceShares';
import { useLineText } from '../../components/billing/useLineText';
import { Card } from '../../components/Card';
import { InvoiceCardMode } from '../../components/cardReader/InvoiceCardMode';
import { ClaimAdvisories } from '../../components/claims/ClaimAdvisories';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { groupBy } from '../../domain/groupBy';
import { hasFrozenLines } from '../../domain/scoring/BillingRecords';
import { useApplyFix } from './useApplyFix';

export function BillReviewContent({
  review,
}: {
  review: InvoiceReview;
}): ReactElement {
  const { t } = useTranslation('billing');
  const { invoice, visits, findings } = review;
  const applyFix = useApplyFix(invoice.patientId);
  const getLineText = useLineText(invoice.careDate);
  const linesByVisitId = groupBy(invoice.lines, line => line.visitId);
  const isFrozen = hasFrozenLines(invoice);
  return (
    <>
      {findings.length > 0 && (
        <FindingList findings={findings} onFix={applyFix} />
      )}
      <ClaimAdvisories invoice={invoice} />
      {isFrozen && invoice.status === 'draft' && (
        <Notice tone="info" message={t('review.frozenLines')} />
      )}
      {invoice.totalCents === 0 && invoice.lines.length > 0 && (
        <Notice tone="info" message={t('errors.nothingToBill')} />
      )}
      <Section title={t('review.scoring')}>
        {isFrozen || visits.length === 0 ? (
          <Card>
            <InvoiceLines lines={invoice.lines} />
          </Card>
        ) : (
          visits.map(visit => (
            <BilledVisitCard
              key={visit.id}
              visit={visit}
              lines={linesByVisitId.get(visit.id) ?? []}
              getLineText={getLineText}
              onEdit={() =>
                applyFix({
                  kind: 'visit',
                  visitId: visit.id,
                  field: 'performedActs',
                })
              }
            />
          ))
        )}
      </Section>
      {invoice.totalCents > 0 && (
        <Section title={t('review.shares')}>
          <Card>
            <InvoiceShares invoice={invoice} />
          </Card>
          <InvoiceCardMode invoice={invoice} />
        </Section>
      )}
    </>
  );
}
