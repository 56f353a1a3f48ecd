import type { QuickBillInput } from '../../domain/visits/quickBillInput';
import type { ActionContext } from '../Action';

/** Stores input on this phone only, so that it outlives the app's process. */
export async function storeUnfinishedQuickBill(
  { transaction }: ActionContext,
  input: QuickBillInput,
): Promise<void> {
  const { id, subject } = input;
  await transaction
    .replaceInto('unfinishedQuickBill')
    .values({
      id,
      patientId: subject && !subject.isNewPatient ? subject.patient.id : null,
      input: JSON.stringify(input),
    })
    .execute();
}

export async function deleteUnfinishedQuickBill(
  { transaction }: ActionContext,
  inputId: string,
): Promise<void> {
  await transaction
    .deleteFrom('unfinishedQuickBill')
    .where('id', '=', inputId)
    .execute();
}
