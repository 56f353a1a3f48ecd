import { dequal } from 'dequal';
import type { Invoice, Visit } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { listActHistory } from '../../database/repositories/actHistory';
import { loadDraftFacts } from '../../database/repositories/billingRecords';
import { findProfile } from '../../database/repositories/profiles';
import { isTerritoryUncovered } from '../../database/repositories/tariffs';
import type { Reader } from '../../database/schema';
import { checkDraft } from '../../domain/checks/checkDraft';
import { createFinding } from '../../domain/checks/Finding';
import type { Finding } from '../../domain/checks/Finding';
import { getDatePart } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { rebuildDraft } from '../../domain/scoring/draftInvoices';
import type { DraftFacts } from '../../domain/scoring/draftInvoices';

export interface InvoiceReview {
  /** For a draft, the invoice as it follows from the current records. */
  invoice: Invoice;
  /** A draft's visits, in time order. */
  visits: Visit[];
  findings: Finding[];
  /** The stored draft differs from invoice, after a change made on another phone for example. */
  isStale: boolean;
  canSend: boolean;
}

function createUnsendableReview(invoice: Invoice): InvoiceReview {
  const findings =
    invoice.status === 'draft' ? [createFinding('records_missing', {})] : [];
  return { invoice, visits: [], findings, isStale: false, canSend: false };
}

async function reviewDraft(
  reader: Reader,
  facts: DraftFacts,
  now: LocalDateTime,
): Promise<InvoiceReview> {
  const profile = await findProfile(reader);
  if (profile === null) {
    return createUnsendableReview(facts.invoice);
  }
  const invoice = rebuildDraft(facts);
  const findings = checkDraft(
    { ...facts, invoice },
    {
      today: getDatePart(now),
      history: await listActHistory(
        reader,
        invoice.patientId,
        facts.scoredVisits,
      ),
      defaultZone: profile.zone,
      isTerritoryUncovered:
        invoice.tariffVersion === null && (await isTerritoryUncovered(reader)),
    },
  );
  const isStale = !dequal(invoice, facts.invoice);
  const isBlocked = findings.some(({ severity }) => severity === 'blocking');
  return {
    invoice,
    visits: facts.visits,
    findings,
    isStale,
    canSend: !isBlocked && !isStale && invoice.totalCents > 0,
  };
}

/** Reviews invoices together, so that each of their days is read and scored once. */
export async function reviewInvoices(
  reader: Reader,
  invoices: Invoice[],
  now: LocalDateTime,
): Promise<InvoiceReview[]> {
  const drafts = invoices.filter(({ status }) => status === 'draft');
  const reviewsById = new Map<string, InvoiceReview>();
  for (const facts of await loadDraftFacts(reader, drafts)) {
    reviewsById.set(facts.invoice.id, await reviewDraft(reader, facts, now));
  }
  return invoices.map(
    invoice => reviewsById.get(invoice.id) ?? createUnsendableReview(invoice),
  );
}

export async function reviewInvoice(
  reader: Reader,
  invoiceId: string,
  now: LocalDateTime,
): Promise<InvoiceReview> {
  const invoice = await getRecord(reader, 'invoice', invoiceId);
  const [facts] =
    invoice.status === 'draft' ? await loadDraftFacts(reader, [invoice]) : [];
  return facts
    ? reviewDraft(reader, facts, now)
    : createUnsendableReview(invoice);
}
