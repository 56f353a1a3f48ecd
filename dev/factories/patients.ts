import type {
  Patient,
  PrescribedAct,
  Prescription,
  Treatment,
} from '../../src/api/schema';
import { createId } from '../../src/domain/identifiers/recordIds';

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: createId(),
    lastName: 'Marchand',
    firstName: 'Odette',
    birthDate: '1948-03-14',
    ssn: '248036912304549',
    insuredName: null,
    birthRank: 1,
    fundCode: '016910000',
    fundScheme: 'general',
    complementaryId: '98532001',
    memberNo: 'A4471902',
    coverStartOn: null,
    coverEndOn: null,
    fullExemption: false,
    isPalliative: false,
    lastBsiOn: null,
    address: '12 rue des Tilleuls, 69400 Gleizé',
    phone: null,
    accessNotes: null,
    allergies: null,
    contactName: null,
    contactPhone: null,
    nextVisitNote: null,
    usualTravel: null,
    householdId: null,
    coordinates: null,
    createdAt: '2027-01-04T08:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

export function buildPrescribedAct(
  overrides: Partial<PrescribedAct> = {},
): PrescribedAct {
  const times = overrides.times ?? ['09:00'];
  return {
    id: createId(),
    actCode: 'sc_injection',
    perDay: times.length,
    times,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    intervalDays: null,
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: createId(),
    drug: 'Lovenox',
    dose: '4000 UI',
    schedule: 'Une fois par jour',
    times: [],
    endOn: '2027-01-17',
    ...overrides,
  };
}

export function buildPrescription(
  patientId: string,
  overrides: Partial<Prescription> = {},
): Prescription {
  return {
    id: createId(),
    patientId,
    prescriberId: '691234561',
    prescriberName: 'Dr Vasseur',
    issuedOn: '2027-01-08',
    startOn: '2027-01-08',
    durationDays: 10,
    status: 'active',
    endedOn: null,
    exemption: null,
    requiresNightCare: false,
    requiresDailyCare: false,
    hasPriorAgreement: false,
    careLocation: 'home',
    acts: [buildPrescribedAct()],
    treatments: [],
    suspensions: [],
    photoIds: [],
    createdAt: '2027-01-08T07:00:00.000Z',
    ...overrides,
  };
}
