import { dequal } from 'dequal';
import type { Invoice } from '../../api/schema';
import { compareText } from '../compareText';
import { groupBy } from '../groupBy';

// The limits of the Invoice schema.
const MAX_VISIT_COUNT = 200;
const MAX_LINE_COUNT = 2000;

function canJoinGroup(draft: Invoice, group: Invoice[]): boolean {
  const countItems = (field: 'visitIds' | 'lines'): number =>
    group.reduce(
      (count, member) => count + member[field].length,
      draft[field].length,
    );
  return (
    dequal(draft.patient, group[0]?.patient) &&
    dequal(draft.prescriptions, group[0]?.prescriptions) &&
    countItems('visitIds') <= MAX_VISIT_COUNT &&
    countItems('lines') <= MAX_LINE_COUNT
  );
}

function groupPatientDrafts(drafts: Invoice[]): Invoice[][] {
  const groups: Invoice[][] = [];
  for (const draft of drafts) {
    const group = groups.find(candidate => canJoinGroup(draft, candidate));
    if (group) {
      group.push(draft);
    } else {
      groups.push([draft]);
    }
  }
  return groups;
}

/**
 * Returns the sets of two or more drafts that can go as one invoice: never sent, and with
 * the same patient, prescriptions and cover. Each set is in order of care.
 */
export function groupDrafts(invoices: Invoice[]): Invoice[][] {
  const drafts = invoices
    .filter(invoice => invoice.status === 'draft' && invoice.number === null)
    .sort((first, second) =>
      compareText(first.careDate + first.id, second.careDate + second.id),
    );
  return [...groupBy(drafts, draft => draft.patientId).values()]
    .flatMap(groupPatientDrafts)
    .filter(group => group.length > 1);
}
