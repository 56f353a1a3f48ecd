import type { Invoice, Payer } from '../../api/schema';
import { sumBilledDistance } from '../../domain/accounting/sumBilledDistance';
import { computeBalance } from '../../domain/claims/balances';
import type { EntityDefinition } from '../EntityDefinition';

type DerivedColumn = `${Payer}DueCents` | 'distanceMetres' | 'distanceCents';

/** Before manual payments, which the invoiceBalance view subtracts. */
function computeDueCents(invoice: Invoice): Record<`${Payer}DueCents`, number> {
  const claim = { ...invoice, manualPayments: [] };
  const getDueCents = (payer: Payer): number =>
    computeBalance(claim, payer).outstandingCents;
  return {
    fundDueCents: getDueCents('fund'),
    complementaryDueCents: getDueCents('complementary'),
    patientDueCents: getDueCents('patient'),
  };
}

export const invoiceEntity: EntityDefinition<
  Invoice,
  Record<DerivedColumn, number>
> = {
  columns: {
    id: 'text',
    patientId: 'text',
    visitIds: 'json',
    careDate: 'text',
    number: 'number',
    revision: 'number',
    status: 'text',
    mode: 'text',
    tariffVersion: 'text',
    lines: 'json',
    totalCents: 'number',
    fundShareCents: 'number',
    complementaryShareCents: 'number',
    patientShareCents: 'number',
    billsRemainderToPatient: 'boolean',
    patient: 'json',
    prescriptions: 'json',
    previousRevision: 'json',
    createdAt: 'text',
    queuedAt: 'text',
    paperSheetSentOn: 'text',
    writeOffs: 'json',
    rejections: 'json',
    events: 'json',
    paidCents: 'number',
    paidOn: 'text',
  },
  deriveColumns: invoice => ({
    ...computeDueCents(invoice),
    ...sumBilledDistance(invoice.lines),
  }),
};
