import type { TariffAct, TariffTable } from '../../api/schema';
import { createActLine } from './actLines';
import type { ActTerms } from './actLines';
import { FULL_PERCENT } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import { isDailyFee } from './tariffTables';

// NGAP article 23.3: one fee covers the whole day.
function getDailyFeeTerms(isAlreadyBilled: boolean): ActTerms {
  return isAlreadyBilled
    ? { percent: 0, reason: 'daily_fee_already_billed' }
    : { percent: FULL_PERCENT, reason: 'daily_fee' };
}

// NGAP article 11B.5, and title XVI, chapter I, article 12.
function getTermsBesideDailyFee(act: TariffAct): ActTerms {
  return {
    letterKey: act.letterKey === 'AMI' ? 'AMX' : act.letterKey,
    percent: act.dailyFeePercent,
    reason:
      act.dailyFeePercent === 0 ? 'included_in_daily_fee' : 'beside_daily_fee',
  };
}

/** Scores acts, sorted by falling value, on a daily-fee day. They take no rank. */
export function scoreDailyFeeActs(
  table: TariffTable,
  acts: TariffAct[],
  isDailyFeeBilled: boolean,
): ScoredLine[] {
  const feeLines = acts
    .filter(isDailyFee)
    .map((fee, index) =>
      createActLine(
        table,
        fee,
        getDailyFeeTerms(isDailyFeeBilled || index > 0),
      ),
    );
  const otherLines = acts
    .filter(act => !isDailyFee(act))
    .map(act => createActLine(table, act, getTermsBesideDailyFee(act)));
  return [...feeLines, ...otherLines];
}
