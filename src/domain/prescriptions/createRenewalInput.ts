import type { Prescription } from '../../api/schema';
import { addLocalDays, countDaysBetween } from '../dates';
import type { LocalDate } from '../dates';
import { createId } from '../identifiers/recordIds';
import { getEndOn, getLastCareOn } from '../scheduling/carePeriod';
import { toPrescriptionFormInput } from './prescriptionFormSchema';
import type { PrescriptionFormInput } from './prescriptionFormSchema';

/** Care every N days is counted from the start date, so its renewal starts on the day that it is next due. */
function getNextCareOn(previous: Prescription): LocalDate {
  const dayCount = countDaysBetween(previous.startOn, getEndOn(previous));
  const dueDayOffsets = previous.acts.map(({ intervalDays }) =>
    intervalDays === null
      ? dayCount
      : Math.ceil(dayCount / intervalDays) * intervalDays,
  );
  return addLocalDays(
    previous.startOn,
    dueDayOffsets.length === 0 ? dayCount : Math.min(...dueDayOffsets),
  );
}

/**
 * Fills the form with the same care, following on from previous. The photos and the prior agreement
 * belong to the old document, and a treatment that stopped before its last day is not resumed.
 */
export function createRenewalInput(
  previous: Prescription,
  today: LocalDate,
): PrescriptionFormInput {
  const nextCareOn = getNextCareOn(previous);
  const startOn = nextCareOn > today ? nextCareOn : today;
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
    hasPriorAgreement: false,
    photoIds: [],
  });
}
