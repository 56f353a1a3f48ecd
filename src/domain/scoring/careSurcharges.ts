import type { LineReason, TariffAct, TariffTable } from '../../api/schema';
import { getAgeInYears, getDatePart } from '../dates';
import { createLine } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import type { ScoringInput } from './ScoringInput';

// NGAP article 23.2.
function findMciReason(
  input: ScoringInput,
  acts: TariffAct[],
): LineReason | null {
  if (
    input.careLocation !== 'home' ||
    acts.some(act => act.mci === 'excluded')
  ) {
    return null;
  }
  if (acts.some(act => act.mci === 'earned')) {
    return 'complex_dressing';
  }
  return input.patient.isPalliative &&
    acts.some(act => act.mci === 'if_palliative')
    ? 'palliative_care'
    : null;
}

// NGAP article 23.1.
function earnsMau(
  table: TariffTable,
  input: ScoringInput,
  acts: TariffAct[],
): boolean {
  return (
    !input.sameDay.isDailyFeeDay &&
    acts.length === 1 &&
    acts.every(
      act =>
        act.letterKey === 'AMI' &&
        act.coefficient <= table.surcharges.mauMaxCoefficient,
    )
  );
}

// NGAP article 23.5.
function earnsMie(
  table: TariffTable,
  { patient, performedAt }: ScoringInput,
): boolean {
  return (
    getAgeInYears(patient.birthDate, getDatePart(performedAt)) <
    table.surcharges.mieUnderAgeYears
  );
}

/** Returns MCI or MAU, which exclude each other, and MIE. */
export function scoreCareSurcharges(
  table: TariffTable,
  input: ScoringInput,
  acts: TariffAct[],
): ScoredLine[] {
  const surcharges: Pick<ScoredLine, 'letterKey' | 'reason'>[] = [];
  const mciReason = findMciReason(input, acts);
  if (mciReason !== null) {
    surcharges.push({ letterKey: 'MCI', reason: mciReason });
  } else if (earnsMau(table, input, acts)) {
    surcharges.push({ letterKey: 'MAU', reason: 'single_small_act' });
  }
  if (earnsMie(table, input)) {
    surcharges.push({ letterKey: 'MIE', reason: 'young_child' });
  }
  return surcharges.map(surcharge =>
    createLine(table, { kind: 'surcharge', ...surcharge }),
  );
}
