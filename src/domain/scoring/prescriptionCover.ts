import type { PrescribedAct, Prescription, TariffAct } from '../../api/schema';
import type { LocalDate } from '../dates';
import { isActiveOn } from '../scheduling/carePeriod';

function coversAct({ actCode }: PrescribedAct, act: TariffAct): boolean {
  return actCode === act.code || (act.prescribedWith ?? []).includes(actCode);
}

/**
 * Returns the prescription under which act is billed on date. An active one is preferred, so a
 * prescription recorded after the visit applies. Failing that, the linked one is returned for the checks to report.
 */
export function findActPrescription(
  act: TariffAct,
  linkedPrescriptionId: string | null,
  prescriptions: Prescription[],
  date: LocalDate,
): Prescription | null {
  const covering = prescriptions.filter(({ acts }) =>
    acts.some(prescribedAct => coversAct(prescribedAct, act)),
  );
  const linked = covering.filter(({ id }) => id === linkedPrescriptionId);
  const candidates = [...linked, ...covering];
  const active = candidates.find(prescription =>
    isActiveOn(prescription, date),
  );
  return active ?? (act.requiresPrescription ? linked[0] : null) ?? null;
}
