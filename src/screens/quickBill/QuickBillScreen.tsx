import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../components/FallbackScreen';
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
      <FallbackScreen title={t('tabs.QuickBill')} query={query} />
    );
  }
  return <QuickBillSteps initialPatient={query.data} />;
}
