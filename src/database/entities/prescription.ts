import type { Prescription } from '../../api/schema';
import { getEndOn } from '../../domain/scheduling/carePeriod';
import type { EntityDefinition } from '../EntityDefinition';

export const prescriptionEntity: EntityDefinition<
  Prescription,
  { endOn: string }
> = {
  columns: {
    id: 'text',
    patientId: 'text',
    prescriberId: 'text',
    prescriberName: 'text',
    issuedOn: 'text',
    startOn: 'text',
    durationDays: 'number',
    status: 'text',
    endedOn: 'text',
    exemption: 'text',
    requiresNightCare: 'boolean',
    requiresDailyCare: 'boolean',
    hasPriorAgreement: 'boolean',
    careLocation: 'text',
    acts: 'json',
    treatments: 'json',
    suspensions: 'json',
    photoIds: 'json',
    createdAt: 'text',
  },
  // endOn is exclusive: the first day without care.
  deriveColumns: prescription => ({ endOn: getEndOn(prescription) }),
};
