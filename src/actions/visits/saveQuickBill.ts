import type { Prescription, VisitAct } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { listVisitsPlannedOn } from '../../database/repositories/round';
import { getDatePart } from '../../domain/dates';
import { createVisitAct } from '../../domain/visits/actChecklist';
import type { CareDetails } from '../../domain/visits/careEntries';
import { matchPlannedVisits } from '../../domain/visits/matchPlannedVisits';
import type { QuickBillPatient } from '../../domain/visits/quickBillInput';
import type { ActionContext } from '../Action';
import { validateVisit } from '../billing/validateVisit';
import { setCardMode } from '../cardReader/setCardMode';
import { createPatient } from '../patients/createPatient';
import { createPrescription } from '../prescriptions/createPrescription';
import { addVisit } from './addVisit';
import { recordCare } from './recordCare';
import { skipVisit } from './skipVisit';
import { deleteUnfinishedQuickBill } from './unfinishedQuickBills';

export interface QuickBill extends QuickBillPatient {
  /** The id of the QuickBillInput that this bill completes. */
  inputId: string;
  actCodes: string[];
  details: CareDetails;
  /** Null when the acts need no prescription, or are on one that is already recorded. */
  prescription: Prescription | null;
}

/** Returns the planned visit that the care fulfils, so that it is not billed twice, or else a new one. */
async function findOrAddVisit(
  context: ActionContext,
  { patient, actCodes, details: { performedAt }, prescription }: QuickBill,
  acts: VisitAct[],
): Promise<string> {
  const { fulfilledVisit, missedVisits } = matchPlannedVisits(
    await listVisitsPlannedOn(
      context.transaction,
      getDatePart(performedAt),
      patient.id,
    ),
    { acts, performedAt, newPrescriptionId: prescription?.id ?? null },
  );
  for (const visit of missedVisits) {
    await skipVisit(context, visit.id, 'other');
  }
  return (
    fulfilledVisit?.id ??
    addVisit(context, {
      patientId: patient.id,
      plannedAt: performedAt,
      actCodes,
    })
  );
}

/** Saves the patient, the prescription, the visit and its draft invoice together. Returns the invoice's id. */
export async function saveQuickBill(
  context: ActionContext,
  bill: QuickBill,
): Promise<string> {
  const { patient, prescription, details, cardHolder } = bill;
  if (bill.isNewPatient) {
    await createPatient(context, patient);
  }
  const prescriptions = await listPrescriptions(
    context.transaction,
    patient.id,
  );
  if (prescription !== null) {
    await createPrescription(context, prescription);
    prescriptions.unshift(prescription);
  }
  const acts = bill.actCodes.map(actCode =>
    createVisitAct(actCode, prescriptions, getDatePart(details.performedAt)),
  );

  const visitId = await findOrAddVisit(context, bill, acts);
  // The steps list an act once, whereas the visit may already hold it twice.
  const visit = await getRecord(context.transaction, 'visit', visitId);
  const addedActs = acts.filter(({ actCode }) =>
    visit.performedActs.every(act => act.actCode !== actCode),
  );
  await recordCare(context, visitId, {
    ...details,
    performedActs: [...visit.performedActs, ...addedActs],
  });
  const invoiceId = await validateVisit(context, visitId);
  if (cardHolder !== null) {
    await setCardMode(context, invoiceId, [cardHolder]);
  }
  await deleteUnfinishedQuickBill(context, bill.inputId);
  return invoiceId;
}
