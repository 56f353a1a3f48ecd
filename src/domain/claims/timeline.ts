import type { Invoice, InvoiceEvent, Payer } from '../../api/schema';

export type TimelineStep =
  | 'created'
  | 'queued'
  | 'sent'
  | 'resent'
  | 'acknowledged'
  | 'rejected'
  | 'withdrawn'
  | 'paid'
  | 'recovered';

export interface TimelineEntry extends Partial<
  Pick<InvoiceEvent, 'rejectCode' | 'amountCents' | 'paidOn'>
> {
  id: string;
  step: TimelineStep;
  occurredAt: string;
  payers: Payer[];
}

const TYPE_ORDER: InvoiceEvent['type'][] = [
  'queued',
  'sent',
  'acknowledged',
  'rejected',
  'paid',
];

/** Returns null for a share entering the queue, which its sending stands for, and for a manual payment, which is listed apart. */
function getStep({
  type,
  revision,
  amountCents,
}: InvoiceEvent): TimelineStep | null {
  switch (type) {
    case 'queued':
      return amountCents === 0 ? 'withdrawn' : null;
    case 'sent':
      return revision > 1 ? 'resent' : 'sent';
    case 'paid':
      return (amountCents ?? 0) < 0 ? 'recovered' : 'paid';
    case 'paid_manually':
      return null;
    default:
      return type;
  }
}

// Events can arrive out of order, and the server and the payers have different clocks.
function compareEvents(first: InvoiceEvent, second: InvoiceEvent): number {
  return (
    first.revision - second.revision ||
    TYPE_ORDER.indexOf(first.type) - TYPE_ORDER.indexOf(second.type) ||
    Date.parse(first.occurredAt) - Date.parse(second.occurredAt)
  );
}

/** Returns the invoice's history, revision by revision. A revision sent to two payers is one entry. */
export function buildTimeline(invoice: Invoice): TimelineEntry[] {
  const entries = new Map<string, TimelineEntry>();
  const addEntry = (entry: TimelineEntry): unknown =>
    entries.set(entry.id, entry);

  addEntry({
    id: 'created',
    step: 'created',
    occurredAt: invoice.createdAt,
    payers: [],
  });
  for (const event of [...invoice.events].sort(compareEvents)) {
    const step = getStep(event);
    if (step !== null) {
      const id = event.type === 'sent' ? `sent:${event.revision}` : event.id;
      const payers = [
        ...(entries.get(id)?.payers ?? []),
        ...(event.payer ? [event.payer] : []),
      ];
      addEntry({ ...event, id, step, payers });
    }
  }
  if (invoice.status === 'queued' && invoice.queuedAt !== null) {
    addEntry({
      id: 'queued',
      step: 'queued',
      occurredAt: invoice.queuedAt,
      payers: [],
    });
  }
  return [...entries.values()];
}
