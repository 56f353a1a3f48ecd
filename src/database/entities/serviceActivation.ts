import type { ServiceActivation } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const serviceActivationEntity: EntityDefinition<ServiceActivation> = {
  columns: {
    id: 'text',
    service: 'text',
    active: 'boolean',
    since: 'text',
    careTimings: 'json',
  },
};
