import type { Reminder, ReminderKind } from '../../api/schema';
import {
  addLocalDays,
  countMinutesBetween,
  getDatePart,
  joinDateAndTime,
} from '../dates';
import type { LocalDateTime } from '../dates';
import { isReminderDue } from './automaticReminders';

/** One notification, for all the reminders of a kind that fall at the same time. */
export interface Alert {
  id: string;
  kind: ReminderKind;
  fireAt: LocalDateTime;
  reminderCount: number;
  /** Null when the alert covers several reminders. */
  subjectId: string | null;
}

// iOS keeps 64 pending notifications, and Android 50.
const MAX_ALERT_COUNT = 20;
// A nurse who is behind makes every following visit late. That is one delay, and one alert.
const DELAY_ALERT_INTERVAL_MINUTES = 180;
// Renewals and rejections wait for the break between the morning and evening rounds.
const PAPERWORK_TIME = '13:00';

function getNextPaperworkTime(after: LocalDateTime): LocalDateTime {
  const date = getDatePart(after);
  const sameDayTime = joinDateAndTime(date, PAPERWORK_TIME);
  return sameDayTime > after
    ? sameDayTime
    : joinDateAndTime(addLocalDays(date, 1), PAPERWORK_TIME);
}

function getFireTime(reminder: Reminder, now: LocalDateTime): LocalDateTime {
  const { kind, dueAt } = reminder;
  if (kind === 'prescription_ending' || kind === 'invoice_rejected') {
    return getNextPaperworkTime(isReminderDue(reminder, now) ? now : dueAt);
  }
  return dueAt;
}

function dropRepeatedDelays(
  reminders: Reminder[],
  now: LocalDateTime,
  lastDelayAt: LocalDateTime | null,
): Reminder[] {
  const knownDelayTimes = lastDelayAt === null ? [] : [lastDelayAt];
  const keptReminders = reminders.filter(({ kind }) => kind !== 'late_visit');
  for (const reminder of reminders.filter(
    ({ kind }) => kind === 'late_visit',
  )) {
    const isNewDelay = knownDelayTimes.every(
      time =>
        countMinutesBetween(time, reminder.dueAt) >=
        DELAY_ALERT_INTERVAL_MINUTES,
    );
    if (isNewDelay || reminder.dueAt <= now) {
      knownDelayTimes.push(reminder.dueAt);
      keptReminders.push(reminder);
    }
  }
  return keptReminders;
}

/**
 * Returns the next notifications, earliest first. reminders are in dueAt order.
 * lastDelayAt is when the nurse last performed a visit that was already late.
 */
export function planAlerts(
  reminders: Reminder[],
  now: LocalDateTime,
  lastDelayAt: LocalDateTime | null,
): Alert[] {
  const alerts = new Map<string, Alert>();
  for (const reminder of dropRepeatedDelays(reminders, now, lastDelayAt)) {
    const { kind } = reminder;
    const fireAt = getFireTime(reminder, now);
    const id = `${kind}/${fireAt}`;
    const reminderCount = (alerts.get(id)?.reminderCount ?? 0) + 1;
    const subjectId = reminderCount === 1 ? reminder.subjectId : null;
    alerts.set(id, { id, kind, fireAt, reminderCount, subjectId });
  }
  return [...alerts.values()]
    .filter(alert => alert.fireAt > now)
    .sort((first, second) => countMinutesBetween(second.fireAt, first.fireAt))
    .slice(0, MAX_ALERT_COUNT);
}
