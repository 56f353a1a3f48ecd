import { useNavigation } from '@react-navigation/native';
import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { billDailyFee } from '../../actions/visits/billDailyFee';
import { listUnbilledDailyFees } from '../../database/repositories/unbilledDailyFees';
import type { UnbilledDailyFee } from '../../database/repositories/unbilledDailyFees';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { formatFullName } from '../../utils/names';
import { IncomeFlag } from './IncomeFlag';

const EARLIER_DAY_COUNT = 30;

/** Flags the unbilled daily fees of date. Today's round also flags those of earlier days. */
export function DailyFeeFlag({
  date,
}: {
  date: LocalDate;
}): ReactElement | null {
  const { t } = useTranslation('round');
  const { formatDateAs } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const firstDate =
    date === useToday() ? addLocalDays(date, -EARLIER_DAY_COUNT) : date;
  const fees =
    useQuery(listUnbilledDailyFees, { firstDate, lastDate: date }).data ?? [];
  const bill = useTask(async (fee: UnbilledDailyFee) => {
    const invoiceId = await runAction(billDailyFee, fee);
    navigation.navigate('BillReview', { invoiceId });
  });

  if (fees[0] === undefined) {
    return null;
  }
  return (
    <IncomeFlag
      glyph={BadgeEuro}
      label={t('unbilledDailyFees.flag', {
        count: fees.length,
        name: formatFullName(fees[0].patient),
      })}
      listTitle={t('unbilledDailyFees.title')}
      items={fees.map(fee => ({
        title: formatFullName(fee.patient),
        subtitle: capitalizeFirstLetter(formatDateAs(fee.date, 'PPPP')),
        onPress: () => bill.run(fee),
      }))}
    />
  );
}
