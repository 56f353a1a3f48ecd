import { updateRecord } from '../../database/writeRecords';
import type { Appointment } from '../../domain/teleconsultation/teleconsultationFormSchema';
import type { ActionContext } from '../Action';

export async function updateAppointment(
  { transaction }: ActionContext,
  id: string,
  appointment: Appointment,
): Promise<void> {
  await updateRecord(transaction, 'teleconsultation', id, appointment);
}

export async function recordConsent(
  { transaction, now }: ActionContext,
  id: string,
  hasConsented: boolean,
): Promise<void> {
  await updateRecord(transaction, 'teleconsultation', id, {
    consentedAt: hasConsented ? now.toISOString() : null,
  });
}

export async function recordOutcome(
  { transaction }: ActionContext,
  id: string,
  outcome: string | null,
): Promise<void> {
  await updateRecord(transaction, 'teleconsultation', id, { outcome });
}
