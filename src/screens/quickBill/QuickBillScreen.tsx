import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryContent';
import { QuickBillStep } from '../../components/quickBill/QuickBillStep';
import { QuickBillSteps } from '../../components/quickBill/QuickBillSteps';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function QuickBillScreen({
  route,
}: ScreenProps<'QuickBill'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(
    getOptionalRecord<'patient'>,
    'patient',
    route.params?.patientId,
  );
  if (query.data === undefined) {
    return (
      <QuickBillStep title={t('tabs.QuickBill')} stepNumber={1}>
        <QueryFallback query={query} />
      </QuickBillStep>
    );
  }
  return <QuickBillSteps initialPatient={query.data} />;
}
