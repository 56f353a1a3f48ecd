import type { Profile } from '../../api/schema';
import { findDatabaseOwner } from '../../database/repositories/databaseOwner';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import type { ProfileDetails } from '../../domain/accounts/profileFormSchema';
import type { ActionContext } from '../Action';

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

export async function updateProfile(
  { transaction }: ActionContext,
  nurseId: string,
  changes: Partial<Profile>,
): Promise<void> {
  await updateRecord(transaction, 'profile', nurseId, changes);
}
