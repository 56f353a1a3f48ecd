import type { Reminder } from '../../api/schema';
import { compareText } from '../../domain/compareText';
import { addLocalDays, getDatePart } from '../../domain/dates';
import type { LocalDate, LocalDateTime } from '../../domain/dates';
import { isReminderDue } from '../../domain/reminders/automaticReminders';
import { planAlerts } from '../../domain/reminders/planAlerts';
import type { Alert } from '../../domain/reminders/planAlerts';
import { getCareTime } from '../../domain/scoring/performedTime';
import { getLateTime } from '../../domain/visits/visitState';
import { formatFullName } from '../../utils/names';
import { listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { listAutomaticReminders } from './automaticReminders';
import { listActiveServices } from './serviceActivations';

export interface ReminderEntry {
  id: string;
  reminder: Reminder;
  patientName: string | null;
}

// Covers a weekend during which the app is not opened.
const ALERT_HORIZON_DAYS = 3;

/** Returns the stored reminders that are not done and the automatic ones due by lastDate, in dueAt order. */
export async function listOpenReminders(
  reader: Reader,
  today: LocalDate,
  lastDate: LocalDate = today,
): Promise<Reminder[]> {
  const storedRows = await reader
    .selectFrom('reminder')
    .selectAll()
    .where('done', '=', 0)
    .execute();
  const automatic = await listAutomaticReminders(reader, { today, lastDate });
  const dismissed = await listRecordsByIds(
    reader,
    'reminder',
    automatic.map(({ id }) => id),
  );
  const dismissedIds = new Set(dismissed.map(({ id }) => id));
  return [
    ...decodeRows('reminder', storedRows),
    ...automatic.filter(({ id }) => !dismissedIds.has(id)),
  ].sort((first, second) => compareText(first.dueAt, second.dueAt));
}

async function addPatientNames(
  reader: Reader,
  reminders: Reminder[],
): Promise<ReminderEntry[]> {
  const patientIds = reminders.flatMap(({ patientId }) => patientId ?? []);
  const patients = await listRecordsByIds(reader, 'patient', patientIds);
  const names = new Map<string | null, string>(
    patients.map(patient => [patient.id, formatFullName(patient)]),
  );
  return reminders.map(reminder => ({
    id: reminder.id,
    reminder,
    patientName: names.get(reminder.patientId) ?? null,
  }));
}

export async function listDueReminders(
  reader: Reader,
  now: LocalDateTime,
): Promise<ReminderEntry[]> {
  const reminders = await listOpenReminders(reader, getDatePart(now));
  return addPatientNames(
    reader,
    reminders.filter(reminder => isReminderDue(reminder, now)),
  );
}

export interface ReminderFilter {
  state: 'open' | 'done';
  now: LocalDateTime;
}

/** An automatic reminder is listed only while it is due. */
export async function listReminders(
  reader: Reader,
  { state, now }: ReminderFilter,
  limit: number,
): Promise<ReminderEntry[]> {
  if (state === 'open') {
    const reminders = await listOpenReminders(reader, getDatePart(now));
    const listed = reminders.filter(
      reminder => !reminder.auto || isReminderDue(reminder, now),
    );
    return addPatientNames(reader, listed.slice(0, limit));
  }
  const services = await listActiveServices(reader);
  const rows = await reader
    .selectFrom('reminder')
    .selectAll()
    .where('done', '=', 1)
    .$if(!services.includes('teleconsultation'), query =>
      query.where('kind', '!=', 'teleconsultation'),
    )
    .orderBy('dueAt', 'desc')
    .limit(limit)
    .execute();
  return addPatientNames(reader, decodeRows('reminder', rows));
}

async function findLastDelayAt(
  reader: Reader,
  now: LocalDateTime,
): Promise<LocalDateTime | null> {
  const visits = await reader
    .selectFrom('visit')
    .select(['plannedAt', 'performedAt'])
    .where('performedAt', '>=', getDatePart(now))
    .where('performedAt', '<=', now)
    .orderBy('performedAt', 'desc')
    .execute();
  const delayedVisit = visits.find(
    visit => getCareTime(visit) >= getLateTime(visit),
  );
  return delayedVisit?.performedAt ?? null;
}

export async function listUpcomingAlerts(
  reader: Reader,
  now: LocalDateTime,
): Promise<Alert[]> {
  const today = getDatePart(now);
  const lastDate = addLocalDays(today, ALERT_HORIZON_DAYS);
  return planAlerts(
    await listOpenReminders(reader, today, lastDate),
    now,
    await findLastDelayAt(reader, now),
  );
}
