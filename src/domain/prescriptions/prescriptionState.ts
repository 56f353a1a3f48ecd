import type { Prescription } from '../../api/schema';
import { countDaysBetween } from '../dates';
import type { LocalDate } from '../dates';
import { findSuspension, getLastCareOn } from '../scheduling/carePeriod';

export type PrescriptionState =
  'upcoming' | 'active' | 'suspended' | 'endingSoon' | 'ended';

export const ENDING_SOON_DAYS = 3;

export function getPrescriptionState(
  prescription: Prescription,
  today: LocalDate,
): PrescriptionState {
  const lastCareOn = getLastCareOn(prescription);
  if (lastCareOn < today || lastCareOn < prescription.startOn) {
    return 'ended';
  }
  if (today < prescription.startOn) {
    return 'upcoming';
  }
  if (findSuspension(prescription, today) !== null) {
    return 'suspended';
  }
  return countDaysBetween(today, lastCareOn) <= ENDING_SOON_DAYS
    ? 'endingSoon'
    : 'active';
}
