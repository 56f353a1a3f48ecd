import { applyVisitPlan } from '../actions/prescriptions/replanVisits';
import { findRecord } from '../database/readRecords';
import type { Reader } from '../database/schema';
import type { SyncContext } from './SyncStep';

async function hasUnpushedPlanning(reader: Reader): Promise<boolean> {
  const mutation = await reader
    .selectFrom('outbox')
    .select('id')
    .where('entity', 'in', ['prescription', 'visit'])
    .where('refusal', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return mutation !== undefined;
}

/**
 * Two phones that plan for one patient write the same visits, each with only the acts that
 * it knows. The phone that pushes last has pulled both prescriptions, and completes the visits here.
 */
export async function reconcileVisitPlans({
  database,
  services,
}: SyncContext): Promise<void> {
  const pendingPlans = await database.reader
    .selectFrom('pendingPlan')
    .selectAll()
    .execute();
  for (const { patientId, fromDate } of pendingPlans) {
    await database.runTransaction(async transaction => {
      if (await hasUnpushedPlanning(transaction)) {
        return;
      }
      const context = { transaction, now: services.clock.getNow() };
      const patient = await findRecord(transaction, 'patient', patientId);
      const writtenCount =
        patient?.deletedAt === null
          ? await applyVisitPlan(context, patientId, fromDate)
          : 0;
      if (writtenCount === 0) {
        await transaction
          .deleteFrom('pendingPlan')
          .where(builder => builder.and({ patientId, fromDate }))
          .execute();
      }
    });
  }
}
