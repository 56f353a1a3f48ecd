import type { Visit, VisitAct } from '../../api/schema';
import { groupBy } from '../groupBy';
import { isVisitOpen } from './visitState';

export interface UnbilledDailyFee {
  patientId: string;
  actCode: string;
}

/** Finds, among one day's visits, the patients whose care is over and whose planned daily fee no visit bills. */
export function listUnbilledDailyFees(
  visits: Visit[],
  isDailyFee: (act: VisitAct) => boolean,
): UnbilledDailyFee[] {
  return [...groupBy(visits, visit => visit.patientId)].flatMap(
    ([patientId, patientVisits]) => {
      const fee = patientVisits
        .flatMap(visit => visit.plannedActs)
        .find(isDailyFee);
      const billedActs = patientVisits
        .filter(visit => visit.status === 'validated')
        .flatMap(visit => visit.performedActs);
      const isUnbilled =
        fee !== undefined &&
        !patientVisits.some(isVisitOpen) &&
        billedActs.length > 0 &&
        !billedActs.some(isDailyFee);
      return isUnbilled ? { patientId, actCode: fee.actCode } : [];
    },
  );
}
