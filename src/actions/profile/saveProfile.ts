import type { Profile } from '../../api/schema';
import { findDatabaseOwner } from '../../database/repositories/databaseOwner';
import { listDraftInvoices } from '../../database/repositories/draftsToRescore';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import type { ProfileDetails } from '../../domain/accounts/profileFormSchema';
import { pickChangedFields } from '../../domain/pickChangedFields';
import type { ActionContext } from '../Action';
import { refreshDrafts } from '../billing/rescoreDrafts';

export async function createProfile(
  { transaction }: ActionContext,
  details: ProfileDetails,
): Promise<void> {
  const owner = await findDatabaseOwner(transaction);
  if (owner === null) {
    throw new Error('createProfile was called before the first sign-in');
  }
  await insertRecord(transaction, 'profile', {
    ...details,
    id: owner.nurseId,
    coordinates: null,
  });
}

/** original is the profile as the form first showed it. */
export async function updateProfile(
  context: ActionContext,
  original: Profile,
  details: ProfileDetails,
): Promise<void> {
  const changes = pickChangedFields(original, details);
  await updateRecord(context.transaction, 'profile', original.id, changes);
  // The postcode selects the tariffs of mainland France or of an overseas department.
  if (changes.postcode !== undefined) {
    await refreshDrafts(context, await listDraftInvoices(context.transaction));
  }
}
