import { listHouseholdMembers } from '../../database/repositories/patients';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';

/** A change of members can move a shared trip to another member's draft. */
export async function rescoreHousehold(
  context: ActionContext,
  householdId: string | null,
): Promise<void> {
  for (const member of await listHouseholdMembers(
    context.transaction,
    householdId,
  )) {
    await rescoreDrafts(context, { patientId: member.id });
  }
}
