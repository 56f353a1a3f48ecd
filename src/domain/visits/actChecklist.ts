import type { Prescription, Visit, VisitAct } from '../../api/schema';
import type { LocalDate } from '../dates';
import { MAX_ACT_COUNT } from '../prescriptions/prescriptionFormSchema';
import { isWithinCarePeriod } from '../scheduling/carePeriod';

export interface ChecklistItem {
  act: VisitAct;
  isPlanned: boolean;
  isPerformed: boolean;
}

/** Returns one item per planned occurrence, then one per act performed beyond the plan. */
export function buildActChecklist({
  plannedActs,
  performedActs,
}: Pick<Visit, 'plannedActs' | 'performedActs'>): ChecklistItem[] {
  const items = plannedActs.map(act => ({
    act,
    isPlanned: true,
    isPerformed: false,
  }));
  for (const act of performedActs) {
    const candidates = items.filter(
      item => !item.isPerformed && item.act.actCode === act.actCode,
    );
    const plannedItem =
      candidates.find(item => item.act.prescriptionId === act.prescriptionId) ??
      candidates[0];
    if (plannedItem) {
      Object.assign(plannedItem, { act, isPerformed: true });
    } else {
      items.push({ act, isPlanned: false, isPerformed: true });
    }
  }
  return items;
}

/** Links an act to the first of prescriptions that lists it and is valid on date, if any. */
export function createVisitAct(
  actCode: string,
  prescriptions: Prescription[],
  date: LocalDate,
): VisitAct {
  const coveringPrescription = prescriptions.find(
    prescription =>
      isWithinCarePeriod(prescription, date) &&
      prescription.acts.some(act => act.actCode === actCode),
  );
  return { actCode, prescriptionId: coveringPrescription?.id ?? null };
}

/** The selection stops at the number of acts that one prescription can list. */
export function toggleActCode(actCodes: string[], actCode: string): string[] {
  return actCodes.includes(actCode)
    ? actCodes.filter(code => code !== actCode)
    : [...actCodes, actCode].slice(0, MAX_ACT_COUNT);
}
