import type { Teleconsultation } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const teleconsultationEntity: EntityDefinition<Teleconsultation> = {
  columns: {
    id: 'text',
    patientId: 'text',
    visitId: 'text',
    doctorName: 'text',
    videoUrl: 'text',
    consentedAt: 'text',
    outcome: 'text',
  },
};
