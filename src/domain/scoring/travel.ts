import type {
  CareLocation,
  KilometreBand,
  LineReason,
  TariffAct,
  TariffTable,
  Travel,
} from '../../api/schema';
import { createLine, FULL_PERCENT, toHundredths } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import type { SameDayFacts, ScoringInput } from './ScoringInput';

/** True for the act done at a teleconsultation site, the only one that takes travel away from the home. */
export function isSiteAct(act: TariffAct | undefined): boolean {
  return act?.limits.travel === 'anywhere';
}

// NGAP articles 13 and 14.9.5.
export function canBillTravel(
  acts: TariffAct[],
  careLocation: CareLocation,
): boolean {
  return acts.some(
    act =>
      isSiteAct(act) ||
      (act.limits.travel !== 'never' && careLocation === 'home'),
  );
}

// NGAP article 14.9.5.
function exceedsSiteTripLimit(
  table: TariffTable,
  { siteTripCount = 0 }: SameDayFacts,
  acts: TariffAct[],
): boolean {
  return (
    acts.some(isSiteAct) && siteTripCount >= table.travel.maxSiteTripsPerDay
  );
}

function createUnpaidAllowance(
  table: TariffTable,
  sameDay: SameDayFacts,
  reason: LineReason,
): ScoredLine {
  const letterKey = sameDay.isDailyFeeDay ? 'IFI' : 'IFD';
  return createLine(table, { kind: 'travel', letterKey, percent: 0, reason });
}

// NGAP articles 13A, 13D and 13.1.
function scoreAllowance(
  table: TariffTable,
  sameDay: SameDayFacts,
  isSharedTrip: boolean,
): ScoredLine {
  if (!sameDay.isDailyFeeDay) {
    return isSharedTrip
      ? createUnpaidAllowance(table, sameDay, 'shared_trip')
      : createLine(table, {
          kind: 'travel',
          letterKey: 'IFD',
          reason: 'home_visit',
        });
  }
  if (sameDay.ifiCount >= table.travel.maxIfiPerDay) {
    return createUnpaidAllowance(
      table,
      sameDay,
      isSharedTrip ? 'shared_trip' : 'allowance_limit_reached',
    );
  }
  return createLine(table, {
    kind: 'travel',
    letterKey: 'IFI',
    coefficient: isSharedTrip ? table.travel.sharedIfiCoefficient : 1,
    reason: isSharedTrip ? 'shared_dependent_trip' : 'dependent_patient_visit',
  });
}

/** NGAP article 13C.1. Returns hundredths of a kilometre. */
function getBillableDistance(
  table: TariffTable,
  { zone, roundTripKm }: Travel,
): number {
  if (zone === 'urban') {
    return 0;
  }
  const deductibleKm =
    zone === 'mountain'
      ? table.travel.mountainDeductibleKm
      : table.travel.plainDeductibleKm;
  return Math.max(0, toHundredths(roundTripKm) - toHundredths(deductibleKm));
}

/** Returns what the day's other visits have left of band, in hundredths of a kilometre. */
function getFreeDistance(
  band: KilometreBand,
  bandStartKm: number,
  { billedKm, billedKmByPercent }: SameDayFacts,
): number {
  const usedKm = billedKmByPercent
    ? (billedKmByPercent[band.percent] ?? 0)
    : Math.max(0, billedKm - bandStartKm);
  return Math.max(0, toHundredths(band.lengthKm - usedKm));
}

// NGAP article 13C.2.
function scoreKilometres(
  table: TariffTable,
  travel: Travel,
  sameDay: SameDayFacts,
): ScoredLine[] {
  const bands = [
    ...table.travel.dailyBands,
    { lengthKm: Infinity, percent: 0 },
  ];
  const lines: ScoredLine[] = [];
  let remainingDistance = getBillableDistance(table, travel);
  let bandStartKm = 0;
  for (const band of bands) {
    const distance = Math.min(
      remainingDistance,
      getFreeDistance(band, bandStartKm, sameDay),
    );
    if (distance > 0) {
      lines.push(
        createLine(table, {
          kind: 'travel',
          letterKey: travel.zone === 'mountain' ? 'IKM' : 'IK',
          coefficient: distance / 100,
          percent: band.percent,
          reason:
            band.percent === FULL_PERCENT ? 'kilometres' : 'abated_kilometres',
        }),
      );
    }
    remainingDistance -= distance;
    bandStartKm += band.lengthKm;
  }
  return lines;
}

export function scoreTravel(
  table: TariffTable,
  { travel, careLocation, sameDay }: ScoringInput,
  acts: TariffAct[],
): ScoredLine[] {
  if (travel === null) {
    return [];
  }
  if (!canBillTravel(acts, careLocation)) {
    return careLocation === 'home'
      ? [createUnpaidAllowance(table, sameDay, 'travel_not_billable')]
      : [];
  }
  if (!travel.isSharedTrip && exceedsSiteTripLimit(table, sameDay, acts)) {
    return [createUnpaidAllowance(table, sameDay, 'site_trip_limit_reached')];
  }
  const allowance = scoreAllowance(table, sameDay, travel.isSharedTrip);
  return travel.isSharedTrip
    ? [allowance]
    : [allowance, ...scoreKilometres(table, travel, sameDay)];
}
