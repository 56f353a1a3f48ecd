import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reopenInvoice } from '../../actions/claims/reopenInvoice';
import type { Invoice } from '../../api/schema';
import { findCorrectionTarget } from '../../domain/claims/dataAtFault';
import { getRejectionCause } from '../../domain/claims/rejectCodes';
import { useOpenCorrection } from '../../hooks/useOpenCorrection';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { describeRejection } from './describeRejection';

/** "Correct and resend". It opens the data at fault above Bill review, so that saving leads to Send. */
export function CorrectionButton({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const openCorrection = useOpenCorrection(invoice.patientId);
  const [isConfirming, setIsConfirming] = useState(false);
  const duplicate = invoice.rejections.find(
    rejection => getRejectionCause(rejection) === 'duplicate',
  );
  const reopen = useTask(async () => {
    await runAction(reopenInvoice, invoice.id);
    navigation.navigate('BillReview', { invoiceId: invoice.id }, { pop: true });
    const target = invoice.rejections
      .map(rejection => findCorrectionTarget(rejection, invoice))
      .find(Boolean);
    if (target) {
      openCorrection(target);
    }
  });

  return (
    <>
      <Button
        label={t('rejection.correct')}
        variant={duplicate ? 'secondary' : 'primary'}
        isLoading={reopen.isRunning}
        onPress={duplicate ? () => setIsConfirming(true) : reopen.run}
      />
      {isConfirming && duplicate && (
        <ConfirmSheet
          title={t('rejection.duplicateTitle')}
          message={t('rejection.duplicateMessage', {
            ...describeRejection(t, duplicate),
          })}
          confirmLabel={t('rejection.duplicateConfirm')}
          isDestructive
          onConfirm={reopen.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
