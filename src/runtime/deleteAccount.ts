import { getErrorCode } from '../api/apiErrors';
import type { AccountDeletion } from '../api/schema';
import { countInvoices } from '../database/repositories/invoiceCounts';
import { UserFacingError } from '../localization/Message';
import type { Runtime } from './Runtime';

const UNDELIVERED_MESSAGE_KEY = 'auth:accountDeletion.undelivered';

/** Deletes the account on the server, unless a claim waits there or on this phone. The caller then signs out. */
export async function deleteAccount(
  { api, database }: Runtime,
  confirmation: AccountDeletion,
): Promise<void> {
  if ((await countInvoices(database.reader, ['queued'])) > 0) {
    throw new UserFacingError(UNDELIVERED_MESSAGE_KEY);
  }
  try {
    await api.post('/auth/account-deletion', confirmation);
  } catch (error) {
    throw getErrorCode(error) === 'claims_undelivered'
      ? new UserFacingError(UNDELIVERED_MESSAGE_KEY)
      : error;
  }
}
