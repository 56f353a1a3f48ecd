import { findRecord, getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { updateRecord } from '../../database/writeRecords';
import { getDatePart, toLocalDateTime } from '../../domain/dates';
import { deriveId } from '../../domain/identifiers/recordIds';
import { createEmptyDraft } from '../../domain/scoring/draftInvoices';
import {
  getCareDate,
  resolvePerformedAt,
} from '../../domain/scoring/performedTime';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { getEditableDraft } from './getEditableDraft';
import { rescoreDates } from './rescoreDrafts';

// The first id is taken when the visit has left a draft that still holds other visits.
async function deriveUnusedInvoiceId(
  reader: Reader,
  visitId: string,
): Promise<string> {
  let invoiceId = deriveId('invoice', visitId);
  while ((await findRecord(reader, 'invoice', invoiceId)) !== null) {
    invoiceId = deriveId('invoice', invoiceId);
  }
  return invoiceId;
}

/** Bills the care stored on the visit, in a new draft or in the one it has. Returns the draft's id. */
export async function validateVisit(
  context: ActionContext,
  visitId: string,
): Promise<string> {
  const { transaction, now } = context;
  const stored = await getRecord(transaction, 'visit', visitId);
  if (stored.performedActs.length === 0) {
    throw new UserFacingError('billing:errors.noActs');
  }
  const draft =
    stored.invoiceId === null
      ? null
      : await getEditableDraft(transaction, stored.invoiceId);
  const invoiceId =
    draft?.id ?? (await deriveUnusedInvoiceId(transaction, visitId));
  const visit = await updateRecord(transaction, 'visit', visitId, {
    status: 'validated',
    skipReason: null,
    performedAt: resolvePerformedAt(stored, toLocalDateTime(now)),
    validatedAt: stored.validatedAt ?? now.toISOString(),
    invoiceId,
  });
  const isHomeTravel = visit.careLocation === 'home' && visit.travel !== null;
  const patient = await updateRecord(
    transaction,
    'patient',
    visit.patientId,
    isHomeTravel ? { usualTravel: visit.travel } : {},
  );
  if (draft === null) {
    await rescoreDates(
      context,
      [getCareDate(visit)],
      createEmptyDraft(invoiceId, visit, patient, now),
    );
  } else {
    // The stored lines give the date that the visit may have left.
    const billedDates = draft.lines
      .filter(line => line.visitId === visitId)
      .map(line => getDatePart(line.performedAt));
    await rescoreDates(context, [getCareDate(visit), ...billedDates]);
  }
  return invoiceId;
}
