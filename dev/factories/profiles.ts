import type { Profile } from '../../src/api/schema';

export function buildProfile(
  nurseId: string,
  overrides: Partial<Profile> = {},
): Profile {
  return {
    id: nurseId,
    firstName: 'Camille',
    lastName: 'Roussel',
    professionalId: '696012343',
    billingId: '696012343',
    rpps: null,
    postcode: '69400',
    zone: 'plain',
    coordinates: null,
    ...overrides,
  };
}
