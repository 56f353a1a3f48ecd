import type { Profile } from '../../api/schema';
import type { EntityDefinition } from '../EntityDefinition';

export const profileEntity: EntityDefinition<Profile> = {
  columns: {
    id: 'text',
    firstName: 'text',
    lastName: 'text',
    professionalId: 'text',
    billingId: 'text',
    rpps: 'text',
    postcode: 'text',
    zone: 'text',
    coordinates: 'json',
  },
};
