import type { HeadlessApp } from '../../../../dev/node/startHeadlessApp';
import { listPhoneRecords } from '../snapshots';

async function readValidations(app: HeadlessApp) {
  const visits = await listPhoneRecords(app, 'visit');
  return new Map(
    visits
      .filter(visit => visit.status === 'validated')
      .map(visit => [visit.id, visit.validatedAt]),
  );
}

/** Derives from the nurse's actions alone which visits must end validated. */
export class ValidationTracker {
  /** For each visit, the validations that the nurse has not undone or deleted. */
  private validationsByVisit = new Map<string, Set<string>>();

  async trackAction(app: HeadlessApp, runAction: () => Promise<unknown>) {
    const before = await readValidations(app);
    await runAction();
    const after = await readValidations(app);
    for (const [visitId, validatedAt] of after) {
      if (!before.has(visitId)) {
        const validations = this.validationsByVisit.get(visitId) ?? new Set();
        this.validationsByVisit.set(visitId, validations.add(validatedAt));
      }
    }
    for (const [visitId, validatedAt] of before) {
      const validations = this.validationsByVisit.get(visitId);
      // A validatedAt that no phone wrote stands for several merged validations.
      if (!after.has(visitId) && !validations.delete(validatedAt)) {
        validations.clear();
      }
    }
  }

  listValidatedVisitIds() {
    return [...this.validationsByVisit]
      .filter(([, validations]) => validations.size > 0)
      .map(([visitId]) => visitId);
  }
}
