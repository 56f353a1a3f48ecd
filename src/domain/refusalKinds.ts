import type { ErrorBody } from '../api/schema';

/**
 * conflict: another phone billed first, and the server's record stands.
 * dependent: refused only because an earlier mutation was.
 * invalid: the record stays as the nurse entered it until she corrects or discards it.
 */
export type RefusalKind = 'conflict' | 'dependent' | 'invalid';

const CONFLICT_CODES = [
  'invoice_frozen',
  'visit_already_billed',
  'invoice_not_rejected',
  'invalid_transition',
];
export const DEPENDENT_CODES = ['parent_missing', 'record_missing'];

export function getRefusalKind({ code }: ErrorBody): RefusalKind {
  if (CONFLICT_CODES.includes(code)) {
    return 'conflict';
  }
  return DEPENDENT_CODES.includes(code) ? 'dependent' : 'invalid';
}
