import { useNavigation } from '@react-navigation/native';
import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { billDailyFee } from '../../actions/visits/billDailyFee';
import type { RoundEntry } from '../../database/repositories/round';
import type { LocalDate } from '../../domain/dates';
import { isDailyFee } from '../../domain/scoring/tariffTables';
import { listUnbilledDailyFees } from '../../domain/visits/listUnbilledDailyFees';
import type { UnbilledDailyFee } from '../../domain/visits/listUnbilledDailyFees';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { FlagRow } from './FlagRow';

interface DailyFeeFlagsProps {
  date: LocalDate;
  entries: RoundEntry[];
}

export function DailyFeeFlags({
  date,
  entries,
}: DailyFeeFlagsProps): ReactElement[] {
  const { t } = useTranslation('round');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const feeCodes = useActCatalogue(date)
    .acts.filter(isDailyFee)
    .map(act => act.code);
  const names = new Map(
    entries.map(({ patient }) => [patient.id, formatFullName(patient)]),
  );
  const bill = useTask(async (fee: UnbilledDailyFee) => {
    const invoiceId = await runAction(billDailyFee, date, fee);
    navigation.navigate('BillReview', { invoiceId });
  });

  return listUnbilledDailyFees(
    entries.map(entry => entry.visit),
    act => feeCodes.includes(act.actCode),
  ).map(fee => (
    <FlagRow
      key={fee.patientId}
      glyph={BadgeEuro}
      label={t('unbilledDailyFee', { name: names.get(fee.patientId) })}
      onPress={() => bill.run(fee)}
    />
  ));
}
