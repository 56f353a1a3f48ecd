import type { Account } from '../../api/schema';
import { findDatabaseOwner } from '../../database/repositories/databaseOwner';
import { storeRecords } from '../../database/storeRecords';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

/** Binds an empty database to account. A database never changes owner: sign-out deletes it. */
export async function assignDatabaseOwner(
  { transaction }: ActionContext,
  account: Account,
): Promise<void> {
  const owner = await findDatabaseOwner(transaction);
  if (owner?.nurseId === account.id) {
    return;
  }
  if (owner !== null) {
    throw new UserFacingError('auth:signIn.otherOwner', { email: owner.email });
  }
  await transaction
    .insertInto('databaseOwner')
    .values({ nurseId: account.id, email: account.email })
    .execute();
  // Today opens without waiting for the first sync to bring the profile.
  if (account.profile !== null) {
    await storeRecords(transaction, 'profile', [account.profile]);
  }
}
