import { listRound } from '../../database/repositories/round';
import type { LocalDate } from '../../domain/dates';
import type { UnbilledDailyFee } from '../../domain/visits/listUnbilledDailyFees';
import { getVisitTime } from '../../domain/visits/visitState';
import type { ActionContext } from '../Action';
import { validateVisit } from '../billing/validateVisit';
import { addVisit } from './addVisit';
import { addPerformedAct } from './performedActs';
import { recordCare } from './recordCare';

/** Returns a visit of that day that is still on a draft, or else a new one without travel. */
async function findOrAddFeeVisit(
  context: ActionContext,
  date: LocalDate,
  { patientId, actCode }: UnbilledDailyFee,
): Promise<string> {
  const entries = (await listRound(context.transaction, date)).filter(
    ({ visit }) =>
      visit.patientId === patientId && visit.status === 'validated',
  );
  const entry =
    entries.find(({ invoiceStatus }) => invoiceStatus === 'draft') ??
    entries[0];
  if (entry === undefined) {
    throw new Error(`patient ${patientId} has no validated visit on ${date}`);
  }
  if (entry.invoiceStatus === 'draft') {
    return entry.visit.id;
  }
  const performedAt = getVisitTime(entry.visit);
  const visitId = await addVisit(context, {
    patientId,
    plannedAt: performedAt,
    actCodes: [actCode],
  });
  await recordCare(context, visitId, { performedAt, travel: null });
  return visitId;
}

/** Bills a daily fee that was left out of the day's visits, and returns the invoice's id. */
export async function billDailyFee(
  context: ActionContext,
  date: LocalDate,
  fee: UnbilledDailyFee,
): Promise<string> {
  const visitId = await findOrAddFeeVisit(context, date, fee);
  await addPerformedAct(context, visitId, fee.actCode);
  return validateVisit(context, visitId);
}
