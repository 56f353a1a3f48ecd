import type {
  Invoice,
  Prescription,
  Reminder,
  ReminderKind,
  Visit,
} from '../../api/schema';
import {
  addLocalDays,
  addLocalMinutes,
  getDatePart,
  joinDateAndTime,
  toLocalDateTime,
} from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { deriveId } from '../identifiers/recordIds';
import { ENDING_SOON_DAYS } from '../prescriptions/prescriptionState';
import { getEndOn, getLastCareOn } from '../scheduling/carePeriod';
import { getLateTime, LATE_AFTER_MINUTES } from '../visits/visitState';

const TELECONSULTATION_LEAD_MINUTES = 30;

// Automatic reminders are computed from their subject, so they clear when it is resolved.
// One is stored only when the nurse dismisses it. Its id includes dueAt, so that a moved
// visit, an extended prescription or a second rejection raises a new one.
function createAutomaticReminder(
  kind: ReminderKind,
  subject: { id: string; patientId: string },
  dueAt: LocalDateTime,
): Reminder {
  return {
    id: deriveId('reminder', kind, subject.id, dueAt),
    patientId: subject.patientId,
    kind,
    subjectId: subject.id,
    text: '',
    dueAt,
    auto: true,
    done: false,
  };
}

export function createLateVisitReminder(
  visit: Pick<Visit, 'id' | 'patientId' | 'plannedAt'>,
): Reminder {
  return createAutomaticReminder('late_visit', visit, getLateTime(visit));
}

export function getLateVisitPlannedAt({ dueAt }: Reminder): LocalDateTime {
  return addLocalMinutes(dueAt, -LATE_AFTER_MINUTES);
}

export function createTeleconsultationReminder(teleconsultation: {
  id: string;
  patientId: string;
  plannedAt: LocalDateTime;
}): Reminder {
  return createAutomaticReminder(
    'teleconsultation',
    teleconsultation,
    addLocalMinutes(teleconsultation.plannedAt, -TELECONSULTATION_LEAD_MINUTES),
  );
}

export function getTeleconsultationPlannedAt({
  dueAt,
}: Reminder): LocalDateTime {
  return addLocalMinutes(dueAt, TELECONSULTATION_LEAD_MINUTES);
}

export function createEndingReminder(prescription: Prescription): Reminder {
  const dueOn = addLocalDays(getLastCareOn(prescription), -ENDING_SOON_DAYS);
  return createAutomaticReminder(
    'prescription_ending',
    prescription,
    joinDateAndTime(dueOn, '00:00'),
  );
}

export function getEndingLastCareOn({ dueAt }: Reminder): LocalDate {
  return addLocalDays(getDatePart(dueAt), ENDING_SOON_DAYS);
}

function isRenewalOf(prescription: Prescription, other: Prescription): boolean {
  return (
    other.patientId === prescription.patientId &&
    other.startOn > prescription.startOn &&
    getEndOn(other) > getEndOn(prescription) &&
    other.acts.some(({ actCode }) =>
      prescription.acts.some(act => act.actCode === actCode),
    )
  );
}

/** False for an isolated act, for care that the nurse ended, and once a renewal is recorded. */
export function needsRenewal(
  prescription: Prescription,
  otherPrescriptions: Prescription[],
): boolean {
  return (
    prescription.durationDays > 1 &&
    prescription.endedOn === null &&
    !otherPrescriptions.some(other => isRenewalOf(prescription, other))
  );
}

export function createRejectionReminder(
  invoice: Pick<Invoice, 'id' | 'patientId' | 'events' | 'createdAt'>,
): Reminder {
  const rejection = invoice.events
    .filter(event => event.type === 'rejected')
    .pop();
  const rejectedAt = new Date(rejection?.occurredAt ?? invoice.createdAt);
  return createAutomaticReminder(
    'invoice_rejected',
    invoice,
    toLocalDateTime(rejectedAt),
  );
}

/** A rejection is dated by the server, whose clock may be ahead of the phone's. */
export function isReminderDue(reminder: Reminder, now: LocalDateTime): boolean {
  return reminder.kind === 'invoice_rejected' || reminder.dueAt <= now;
}
