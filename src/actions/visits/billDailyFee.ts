import { listRound } from '../../database/repositories/round';
import type { UnbilledDailyFee } from '../../database/repositories/unbilledDailyFees';
import { getCareTime } from '../../domain/scoring/performedTime';
import type { ActionContext } from '../Action';
import { validateVisit } from '../billing/validateVisit';
import { addVisit } from './addVisit';
import { addPerformedAct } from './performedActs';
import { recordCare } from './recordCare';

/** Returns a visit of that day whose bill can still change, or else a new one without travel. */
async function findOrAddFeeVisit(
  context: ActionContext,
  { patient, date, actCode }: UnbilledDailyFee,
): Promise<string> {
  const entries = (await listRound(context.transaction, date)).filter(
    ({ visit }) =>
      visit.patientId === patient.id && visit.status === 'validated',
  );
  const entry = entries.find(({ isFrozen }) => !isFrozen) ?? entries[0];
  if (entry === undefined) {
    throw new Error(`patient ${patient.id} has no validated visit on ${date}`);
  }
  if (!entry.isFrozen) {
    return entry.visit.id;
  }
  const performedAt = getCareTime(entry.visit);
  const visitId = await addVisit(context, {
    patientId: patient.id,
    plannedAt: performedAt,
    actCodes: [actCode],
  });
  await recordCare(context, visitId, { performedAt, travel: null });
  return visitId;
}

/** Bills a daily fee that was left out of the day's visits, and returns the invoice's id. */
export async function billDailyFee(
  context: ActionContext,
  fee: UnbilledDailyFee,
): Promise<string> {
  const visitId = await findOrAddFeeVisit(context, fee);
  await addPerformedAct(context, visitId, fee.actCode);
  return validateVisit(context, visitId);
}
