import type { Invoice, InvoiceRejection } from '../../api/schema';

export type RejectionCause =
  | 'exemption'
  | 'maternity'
  | 'rate'
  | 'prescriber'
  | 'prescriptionDate'
  | 'insuredPerson'
  | 'beneficiary'
  | 'complementaryCover'
  | 'nurseNumber'
  /** The payer already has this number: resending does not help. */
  | 'duplicate'
  | 'unknown';

/** The funds' codes, without their space. Complementary insurers publish no list. */
const CAUSES_BY_CODE = {
  '0450054': 'exemption',
  '0450056': 'exemption',
  '0450072': 'exemption',
  '0450082': 'maternity',
  '0700060': 'rate',
  '0317051': 'rate',
  '0460051': 'prescriber',
  '0460053': 'prescriber',
  '0470049': 'prescriptionDate',
  '0250050': 'insuredPerson',
  '0270051': 'beneficiary',
  '0480054': 'complementaryCover',
  '0730055': 'nurseNumber',
  '2900005': 'duplicate',
  '0180051': 'duplicate',
} satisfies Record<string, RejectionCause>;

export type KnownRejectCode = keyof typeof CAUSES_BY_CODE;

export const KNOWN_REJECT_CODES = Object.keys(
  CAUSES_BY_CODE,
) as KnownRejectCode[];

/** Ignores the separators, which vary by fund. */
export function findKnownRejectCode(
  rejectCode: string,
): KnownRejectCode | null {
  const compactCode = rejectCode.replace(/[\s./-]/g, '');
  return KNOWN_REJECT_CODES.find(code => code === compactCode) ?? null;
}

export function getRejectionCause({
  rejectCode,
  payer,
}: InvoiceRejection): RejectionCause {
  const knownCode = findKnownRejectCode(rejectCode);
  if (knownCode !== null) {
    return CAUSES_BY_CODE[knownCode];
  }
  return payer === 'complementary' ? 'complementaryCover' : 'unknown';
}

/** A queued revision has answered its rejections, though the server may not have cleared them yet. */
export function listOpenRejections(invoice: Invoice): InvoiceRejection[] {
  return invoice.status === 'queued' ? [] : invoice.rejections;
}

/** The share can then be resent alone, or passed to the patient. */
export function isOnlyComplementaryRejected(invoice: Invoice): boolean {
  const rejections = listOpenRejections(invoice);
  return rejections.length === 1 && rejections[0]?.payer === 'complementary';
}
