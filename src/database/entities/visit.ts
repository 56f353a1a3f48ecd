import type { Visit } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const visitEntity: EntityDefinition<Visit> = {
  columns: {
    id: 'text',
    patientId: 'text',
    slotAt: 'text',
    plannedAt: 'text',
    status: 'text',
    plannedActs: 'json',
    performedActs: 'json',
    givenTreatments: 'json',
    performedAt: 'text',
    careLocation: 'text',
    travel: 'json',
    isUrgent: 'boolean',
    isPinned: 'boolean',
    tourMove: 'json',
    note: 'text',
    skipReason: 'text',
    validatedAt: 'text',
    invoiceId: 'text',
  },
};
