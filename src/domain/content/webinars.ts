import { addLocalMinutes, toLocalDateTime } from '../dates';
import type { LocalDateTime } from '../dates';
import { deriveId } from '../identifiers/recordIds';

const REMINDER_LEAD_MINUTES = 15;

export interface Webinar {
  id: string;
  title: string;
  /** A UTC timestamp. */
  startsAt: string;
}

/** The same on each of the nurse's phones, so that she is reminded once. */
export function getWebinarReminderId(webinar: Pick<Webinar, 'id'>): string {
  return deriveId('reminder', 'webinar', webinar.id);
}

export function getWebinarStartTime(webinar: Webinar): LocalDateTime {
  return toLocalDateTime(new Date(webinar.startsAt));
}

export function getWebinarReminderTime(webinar: Webinar): LocalDateTime {
  return addLocalMinutes(getWebinarStartTime(webinar), -REMINDER_LEAD_MINUTES);
}
