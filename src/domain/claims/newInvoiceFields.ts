import type { Invoice } from '../../api/schema';

/** The claim-tracking fields of a draft that has never been sent. */
export const NEW_INVOICE_FIELDS = {
  number: null,
  revision: 1,
  status: 'draft',
  billsRemainderToPatient: false,
  previousRevision: null,
  queuedAt: null,
  paperSheetSentOn: null,
  writeOffs: [],
  rejections: [],
  events: [],
  paidCents: 0,
  paidOn: null,
} satisfies Partial<Invoice>;
