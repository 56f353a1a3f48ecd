import type { CareTiming, Coordinates } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { listHouseholdPatientIds } from '../../database/repositories/billingRecords';
import { deriveActivationId } from '../../database/repositories/serviceActivations';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

/** Pinning makes the visit's time the nurse's own, which undoing an optimization leaves alone. */
export async function setVisitPinned(
  { transaction }: ActionContext,
  visitId: string,
  isPinned: boolean,
): Promise<void> {
  await updateRecord(transaction, 'visit', visitId, {
    isPinned,
    tourMove: null,
  });
}

export async function setCareTiming(
  { transaction }: ActionContext,
  timing: CareTiming,
): Promise<void> {
  const { id, careTimings } = await getRecord(
    transaction,
    'serviceActivation',
    deriveActivationId('tour_optimizer'),
  );
  await updateRecord(transaction, 'serviceActivation', id, {
    careTimings: [
      ...careTimings.filter(({ kind }) => kind !== timing.kind),
      timing,
    ],
  });
}

export async function setHomeBase(
  { transaction }: ActionContext,
  coordinates: Coordinates | null,
): Promise<void> {
  const { id } = await transaction
    .selectFrom('profile')
    .select('id')
    .executeTakeFirstOrThrow();
  await updateRecord(transaction, 'profile', id, { coordinates });
}

/** The members of a household share one position. */
export async function setPatientCoordinates(
  { transaction }: ActionContext,
  patientId: string,
  coordinates: Coordinates | null,
): Promise<void> {
  for (const id of await listHouseholdPatientIds(transaction, [patientId])) {
    await updateRecord(transaction, 'patient', id, { coordinates });
  }
}
