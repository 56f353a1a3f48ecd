import type { Invoice } from '../../api/schema';
import { sumBilledDistance } from '../../domain/accounting/sumBilledDistance';
import {
  computeInsurerBalances,
  sumDueCents,
} from '../../domain/claims/balances';
import type { EntityDefinition } from '../EntityDefinition';

export const invoiceEntity: EntityDefinition<
  Invoice,
  { insurerDueCents: number; distanceMetres: number; distanceCents: number }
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
    rejections: 'json',
    events: 'json',
    paidCents: 'number',
    paidOn: 'text',
  },
  deriveColumns: invoice => ({
    insurerDueCents: sumDueCents(computeInsurerBalances(invoice)),
    ...sumBilledDistance(invoice.lines),
  }),
};
