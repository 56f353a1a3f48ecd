import type { Reminder } from '../../api/schema';
import {
  addLocalDays,
  addLocalMinutes,
  joinDateAndTime,
} from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { ENDING_SOON_DAYS } from '../../domain/prescriptions/prescriptionState';
import {
  createEndingReminder,
  createLateVisitReminder,
  createRejectionReminder,
  createTeleconsultationReminder,
  needsRenewal,
} from '../../domain/reminders/automaticReminders';
import { getEndOn } from '../../domain/scheduling/carePeriod';
import { LATE_AFTER_MINUTES } from '../../domain/visits/visitState';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { listUpcomingTeleconsultations } from './teleconsultations';

/** Both dates are inclusive. */
export interface ReminderPeriod {
  today: LocalDate;
  lastDate: LocalDate;
}

/** Visits of earlier days are flagged as unvalidated instead. */
async function listLateVisitReminders(
  reader: Reader,
  { today, lastDate }: ReminderPeriod,
): Promise<Reminder[]> {
  const midnight = joinDateAndTime(today, '00:00');
  const visits = await reader
    .selectFrom('visit')
    .select(['id', 'patientId', 'plannedAt'])
    .where('status', '=', 'planned')
    .where('plannedAt', '>=', addLocalMinutes(midnight, -LATE_AFTER_MINUTES))
    .where('plannedAt', '<', addLocalDays(lastDate, 1))
    .execute();
  return visits.map(createLateVisitReminder);
}

async function listEndingReminders(
  reader: Reader,
  { today, lastDate }: ReminderPeriod,
): Promise<Reminder[]> {
  const latestEndOn = addLocalDays(lastDate, ENDING_SOON_DAYS + 1);
  const currentQuery = reader
    .selectFrom('prescription')
    .where('endOn', '>', today);
  const rows = await currentQuery
    .selectAll()
    .where(
      'patientId',
      'in',
      currentQuery.select('patientId').where('endOn', '<=', latestEndOn),
    )
    .execute();
  const prescriptions = decodeRows('prescription', rows);
  return prescriptions
    .filter(
      prescription =>
        getEndOn(prescription) <= latestEndOn &&
        needsRenewal(prescription, prescriptions),
    )
    .map(createEndingReminder);
}

async function listRejectionReminders(reader: Reader): Promise<Reminder[]> {
  const rows = await reader
    .selectFrom('invoice')
    .select(['id', 'patientId', 'events', 'createdAt'])
    .where('status', '=', 'rejected')
    .execute();
  return rows.map(row =>
    createRejectionReminder({ ...row, events: JSON.parse(row.events) }),
  );
}

/** A deletion merged from another phone can leave the patient's visits and prescriptions in place. */
async function omitDeletedPatients(
  reader: Reader,
  reminders: Reminder[],
): Promise<Reminder[]> {
  const patientIds = new Set(
    reminders.flatMap(({ patientId }) => patientId ?? []),
  );
  const patients = await reader
    .selectFrom('patient')
    .select(['id', 'deletedAt'])
    .where('id', 'in', [...patientIds])
    .execute();
  const currentIds = new Set<string | null>(
    patients.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id),
  );
  return reminders.filter(({ patientId }) => currentIds.has(patientId));
}

/** Returns the automatic reminders that are due by the end of period, dismissed ones included. */
export async function listAutomaticReminders(
  reader: Reader,
  period: ReminderPeriod,
): Promise<Reminder[]> {
  const teleconsultations = await listUpcomingTeleconsultations(
    reader,
    period.today,
    period.lastDate,
  );
  const careReminders = [
    ...teleconsultations.map(createTeleconsultationReminder),
    ...(await listLateVisitReminders(reader, period)),
    ...(await listEndingReminders(reader, period)),
  ];
  return [
    ...(await omitDeletedPatients(reader, careReminders)),
    ...(await listRejectionReminders(reader)),
  ];
}
