import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rescoreDrafts } from '../../actions/billing/rescoreDrafts';
import { reviewInvoice } from '../../actions/billing/reviewInvoice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { BillReviewContent } from './BillReviewContent';
import { BillReviewFooter } from './BillReviewFooter';

export function BillReviewScreen({
  route,
}: ScreenProps<'BillReview'>): ReactElement {
  const { t } = useTranslation('billing');
  const { runAction } = useRuntime();
  const query = useQuery(reviewInvoice, route.params.invoiceId, useNow());
  const review = query.data;

  // The screen shows the current amounts. They are stored before Send is enabled.
  const rescore = useTask((patientId: string) =>
    runAction(rescoreDrafts, { patientId }),
  );
  const rescoreStaleDraft = useEffectEvent(rescore.run);
  useEffect(() => {
    if (review?.isStale) {
      rescoreStaleDraft(review.invoice.patientId);
    }
  }, [review]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.title')}
          subtitle={review && formatFullName(review.invoice.patient)}
        />
      }
      footer={review && <BillReviewFooter review={review} />}
    >
      <QueryContent query={query}>
        {data => <BillReviewContent review={data} />}
      </QueryContent>
    </Screen>
  );
}
