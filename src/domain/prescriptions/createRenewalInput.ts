import type { Prescription } from '../../api/schema';
import type { LocalDate } from '../dates';
import { createId } from '../identifiers/recordIds';
import { getEndOn, getLastCareOn } from '../scheduling/carePeriod';
import { toPrescriptionFormInput } from './prescriptionFormSchema';
import type { PrescriptionFormInput } from './prescriptionFormSchema';

/**
 * Fills the form with the same care, starting when previous ends. The photos belong to the
 * old document, and a treatment that stopped before its last day is not resumed.
 */
export function createRenewalInput(
  previous: Prescription,
  today: LocalDate,
): PrescriptionFormInput {
  const previousEndOn = getEndOn(previous);
  const startOn = previousEndOn > today ? previousEndOn : today;
  const lastCareOn = getLastCareOn({
    startOn,
    durationDays: previous.durationDays,
    endedOn: null,
  });
  return toPrescriptionFormInput({
    ...previous,
    issuedOn: today,
    startOn,
    acts: previous.acts.map(act => ({ ...act, id: createId() })),
    treatments: previous.treatments
      .filter(({ endOn }) => endOn >= getLastCareOn(previous))
      .map(treatment => ({ ...treatment, id: createId(), endOn: lastCareOn })),
    photoIds: [],
  });
}
