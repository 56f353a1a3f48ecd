import { dequal } from 'dequal';
import type { Invoice } from '../../api/schema';
import { listRecordsByIds } from '../../database/readRecords';
import {
  listHouseholdPatientIds,
  loadDraftFacts,
} from '../../database/repositories/billingRecords';
import {
  listDraftInvoices,
  listDraftsOnDates,
} from '../../database/repositories/draftsToRescore';
import type { Reader } from '../../database/schema';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { rebuildDraft } from '../../domain/scoring/draftInvoices';
import { getCareDate } from '../../domain/scoring/performedTime';
import type { ActionContext } from '../Action';

/** Stores the lines, shares and identifying data that follow from the current records. newDraft is not stored yet. */
export async function refreshDrafts(
  { transaction }: Pick<ActionContext, 'transaction'>,
  storedDrafts: Invoice[],
  newDraft?: Invoice,
): Promise<void> {
  const drafts = newDraft ? [...storedDrafts, newDraft] : storedDrafts;
  for (const facts of await loadDraftFacts(transaction, drafts)) {
    const rebuilt = rebuildDraft(facts);
    if (facts.invoice === newDraft) {
      await insertRecord(transaction, 'invoice', rebuilt);
    } else if (!dequal(rebuilt, facts.invoice)) {
      await updateRecord(transaction, 'invoice', rebuilt.id, rebuilt);
    }
  }
}

/** The drafts of one day depend on each other, so whole days are rescored. */
export async function rescoreDates(
  context: ActionContext,
  dates: LocalDate[],
  newDraft?: Invoice,
): Promise<void> {
  const storedDrafts = await listDraftsOnDates(context.transaction, dates);
  await refreshDrafts(context, storedDrafts, newDraft);
}

/** Returns the dates that the household's drafts bill, and those they billed before a visit moved. */
async function listDraftDates(
  reader: Reader,
  patientId: string,
): Promise<LocalDate[]> {
  const drafts = await listDraftInvoices(
    reader,
    await listHouseholdPatientIds(reader, [patientId]),
  );
  const visits = await listRecordsByIds(
    reader,
    'visit',
    drafts.flatMap(draft => draft.visitIds),
  );
  const lines = drafts.flatMap(draft => draft.lines);
  return [
    ...visits.map(getCareDate),
    ...lines.map(line => getDatePart(line.performedAt)),
  ];
}

/** Call after changing a billed fact of a patient or of their prescriptions. */
export async function rescoreDrafts(
  context: ActionContext,
  { patientId }: { patientId: string },
): Promise<void> {
  await rescoreDates(
    context,
    await listDraftDates(context.transaction, patientId),
  );
}
