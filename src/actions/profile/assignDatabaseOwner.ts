import type { Account } from '../../api/schema';
import type { AccountTables } from '../../database/localTables/account';
import { findDatabaseOwner } from '../../database/repositories/databaseOwner';
import { encodeRecord } from '../../database/rowCodec';
import type { RowOf } from '../../database/schema';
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
    .$extendTables<Pick<AccountTables, 'databaseOwner'>>()
    .insertInto('databaseOwner')
    .values({ nurseId: account.id, email: account.email })
    .execute();
  // Today opens without waiting for the first sync to bring the profile.
  if (account.profile !== null) {
    await transaction
      .insertInto('profile')
      .values(encodeRecord('profile', account.profile) as RowOf<'profile'>)
      .execute();
  }
}
