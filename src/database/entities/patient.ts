import type { Patient } from '../../api/schema';
import { normalizeSearchText } from '../../domain/searchText';
import type { EntityDefinition } from '../EntityDefinition';

export const patientEntity: EntityDefinition<Patient, { searchText: string }> =
  {
    columns: {
      id: 'text',
      lastName: 'text',
      firstName: 'text',
      birthDate: 'text',
      ssn: 'text',
      insuredName: 'text',
      birthRank: 'number',
      fundCode: 'text',
      fundScheme: 'text',
      complementaryId: 'text',
      memberNo: 'text',
      coverStartOn: 'text',
      coverEndOn: 'text',
      fullExemption: 'boolean',
      isPalliative: 'boolean',
      lastBsiOn: 'text',
      address: 'text',
      phone: 'text',
      accessNotes: 'text',
      allergies: 'text',
      contactName: 'text',
      contactPhone: 'text',
      nextVisitNote: 'text',
      usualTravel: 'json',
      householdId: 'text',
      coordinates: 'json',
      createdAt: 'text',
      deletedAt: 'text',
    },
    deriveColumns: patient => ({
      searchText: normalizeSearchText(
        `${patient.lastName} ${patient.firstName}`,
      ),
    }),
  };
