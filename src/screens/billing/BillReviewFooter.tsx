import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  closeEmptyDraft,
  isEmptyDraft,
} from '../../actions/billing/closeEmptyDraft';
import { queueInvoice } from '../../actions/billing/queueInvoice';
import type { InvoiceReview } from '../../actions/billing/reviewInvoice';
import { BillTotal } from '../../components/billing/BillTotal';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation, RootRoutes } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';

const BILLING_FLOW_ROUTES: (keyof RootRoutes)[] = [
  'Visit',
  'QuickBill',
  'BillReview',
];

/** Returns to the screen from which the nurse began to bill: Today, during a round. */
function leaveBillingFlow(navigation: RootNavigation): void {
  const routesFromTop = [...navigation.getState().routes].reverse();
  const popCount = routesFromTop.findIndex(
    route => !BILLING_FLOW_ROUTES.includes(route.name),
  );
  if (popCount > 0) {
    navigation.pop(popCount);
  }
}

export function BillReviewFooter({
  review,
}: {
  review: InvoiceReview;
}): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const isOnline = useIsOnline();
  const { id: invoiceId, status } = review.invoice;

  function leaveWithMessage(message: string): void {
    showSuccessToast(message);
    leaveBillingFlow(navigation);
  }

  const send = useTask(async () => {
    await runAction(queueInvoice, invoiceId);
    leaveWithMessage(t(isOnline ? 'review.queued' : 'review.queuedOffline'));
  });
  const close = useTask(async () => {
    await runAction(closeEmptyDraft, invoiceId);
    leaveWithMessage(t('review.closed'));
  });

  function renderButtons(): ReactElement {
    if (status !== 'draft') {
      return (
        <Button
          label={t('review.openClaim')}
          variant="secondary"
          onPress={() => navigation.replace('ClaimDetail', { invoiceId })}
        />
      );
    }
    if (isEmptyDraft(review)) {
      return (
        <Button
          label={t('review.close')}
          isLoading={close.isRunning}
          onPress={close.run}
        />
      );
    }
    return (
      <>
        <Button
          label={t('review.send')}
          glyph={Send}
          isDisabled={!review.canSend}
          isLoading={send.isRunning}
          onPress={send.run}
        />
        <Button
          label={t('review.billLater')}
          variant="text"
          isCompact
          onPress={() => leaveWithMessage(t('review.keptAsDraft'))}
        />
      </>
    );
  }

  return (
    <>
      <BillTotal review={review} />
      {renderButtons()}
    </>
  );
}
