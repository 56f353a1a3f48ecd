import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice, InvoiceRejection } from '../../api/schema';
import { findLastAnsweredClaim } from '../../database/repositories/lastClaim';
import {
  findCorrectionTarget,
  isCauseUnchanged,
} from '../../domain/claims/dataAtFault';
import { useOpenCorrection } from '../../hooks/useOpenCorrection';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { EligibilityNotice } from './EligibilityNotice';
import { RejectionNotice } from './RejectionNotice';

interface DraftProps {
  invoice: Invoice;
}

interface CorrectionNoticeProps extends DraftProps {
  rejection: InvoiceRejection;
  /** Makes the notice an advisory. */
  warning?: string;
}

function CorrectionNotice({
  invoice,
  rejection,
  warning,
}: CorrectionNoticeProps): ReactElement {
  const { t } = useTranslation('claims');
  const openCorrection = useOpenCorrection(invoice.patientId);
  const target = findCorrectionTarget(rejection, invoice);
  return (
    <RejectionNotice
      rejection={rejection}
      tone={warning === undefined ? 'info' : 'advisory'}
      advice={warning}
      action={
        target
          ? {
              label: t(`rejection.open.${target.record}`),
              onPress: () => openCorrection(target),
            }
          : undefined
      }
    />
  );
}

function CorrectedRejections({ invoice }: DraftProps): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  return (
    <>
      {invoice.rejections.map(rejection => (
        <CorrectionNotice
          key={rejection.payer}
          invoice={invoice}
          rejection={rejection}
          warning={
            isCauseUnchanged(
              rejection,
              invoice.previousRevision ?? invoice,
              invoice,
            )
              ? t('rejection.unchanged')
              : undefined
          }
        />
      ))}
      <Button
        label={t('rejection.seeHistory', { number: invoice.number })}
        variant="text"
        isCompact
        onPress={() =>
          navigation.navigate(
            'ClaimDetail',
            { invoiceId: invoice.id },
            { pop: true },
          )
        }
      />
    </>
  );
}

function RepeatedRejections({ invoice }: DraftProps): ReactElement[] {
  const { t } = useTranslation('claims');
  const lastClaim = useQuery(findLastAnsweredClaim, invoice.patientId).data;
  if (lastClaim?.status !== 'rejected') {
    return [];
  }
  return lastClaim.rejections
    .filter(rejection => isCauseUnchanged(rejection, lastClaim, invoice))
    .map(rejection => (
      <CorrectionNotice
        key={rejection.payer}
        invoice={invoice}
        rejection={rejection}
        warning={t('rejection.unchangedSinceClaim', {
          number: lastClaim.number,
        })}
      />
    ));
}

/** What earlier claims and the payers say about a draft. None of it blocks Send. */
export function ClaimAdvisories({ invoice }: DraftProps): ReactElement | null {
  if (invoice.status !== 'draft') {
    return null;
  }
  return (
    <>
      {invoice.revision > 1 ? (
        <CorrectedRejections invoice={invoice} />
      ) : (
        <RepeatedRejections invoice={invoice} />
      )}
      <EligibilityNotice invoice={invoice} />
    </>
  );
}
