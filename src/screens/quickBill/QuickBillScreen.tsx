import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../components/FallbackScreen';
import { QuickBillSteps } from '../../components/quickBill/QuickBillSteps';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { findUnfinishedQuickBill } from '../../database/repositories/unfinishedQuickBills';
import type { Reader } from '../../database/schema';
import type { LocalDateTime } from '../../domain/dates';
import { createQuickBillInput } from '../../domain/visits/quickBillInput';
import type { QuickBillInput } from '../../domain/visits/quickBillInput';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

async function loadInitialInput(
  reader: Reader,
  patientId: string | undefined,
  now: LocalDateTime,
): Promise<QuickBillInput> {
  return (
    (await findUnfinishedQuickBill(reader, patientId)) ??
    createQuickBillInput(
      await getOptionalRecord(reader, 'patient', patientId),
      now,
    )
  );
}

export function QuickBillScreen({
  route,
}: ScreenProps<'QuickBill'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(loadInitialInput, route.params?.patientId, useNow());
  // The steps store each change, which runs the query again. Only its first result counts.
  const [initialInput, setInitialInput] = useState<QuickBillInput>();

  if (initialInput !== undefined) {
    return <QuickBillSteps initialInput={initialInput} />;
  }
  if (query.data !== undefined) {
    setInitialInput(query.data);
  }
  return <FallbackScreen title={t('tabs.QuickBill')} query={query} />;
}
