import { getRecord } from '../../database/readRecords';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import {
  buildActChecklist,
  createVisitAct,
} from '../../domain/visits/actChecklist';
import { getCareDate } from '../../domain/scoring/performedTime';
import type { ActionContext } from '../Action';
import { recordCare } from './recordCare';

interface ActTick {
  /** Position in the visit's checklist. */
  index: number;
  actCode: string;
  isPerformed: boolean;
}

/** Repeating a tick changes nothing, so a double tap never bills an act twice. */
export async function tickAct(
  context: ActionContext,
  visitId: string,
  tick: ActTick,
): Promise<void> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  const performedActs = buildActChecklist(visit)
    .filter(({ act, isPerformed }, index) =>
      index === tick.index && act.actCode === tick.actCode
        ? tick.isPerformed
        : isPerformed,
    )
    .map(item => item.act);
  await recordCare(context, visitId, { performedActs });
}

export async function tickAllActs(
  context: ActionContext,
  visitId: string,
): Promise<void> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  const performedActs = buildActChecklist(visit).map(item => item.act);
  await recordCare(context, visitId, { performedActs });
}

/** Adds one occurrence of an act, under the prescription that plans or covers it. */
export async function addPerformedAct(
  context: ActionContext,
  visitId: string,
  actCode: string,
): Promise<void> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  const plannedItem = buildActChecklist(visit).find(
    ({ act, isPerformed }) => act.actCode === actCode && !isPerformed,
  );
  const act =
    plannedItem?.act ??
    createVisitAct(
      actCode,
      await listPrescriptions(context.transaction, visit.patientId),
      getCareDate(visit),
    );
  await recordCare(context, visitId, {
    performedActs: [...visit.performedActs, act],
  });
}
