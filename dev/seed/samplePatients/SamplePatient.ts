import type {
  Patient,
  PrescribedAct,
  Prescription,
  Treatment,
} from '../../../src/api/schema';
import type { PRESCRIBERS, TOWNS } from './sampleArea';

export interface SamplePrescription extends Partial<
  Pick<
    Prescription,
    'exemption' | 'requiresNightCare' | 'requiresDailyCare' | 'careLocation'
  >
> {
  prescriber: keyof typeof PRESCRIBERS;
  /** Negative when care starts in the future. */
  startedDaysAgo: number;
  durationDays: number;
  acts: (Pick<PrescribedAct, 'actCode' | 'times'> & Partial<PrescribedAct>)[];
  treatments?: Omit<Treatment, 'id' | 'endOn'>[];
  /** One by default. */
  photoCount?: number;
}

/** An invented patient. Identifiers, position and phone number are derived when seeding. */
export interface SamplePatient extends Pick<Patient, 'firstName' | 'lastName'> {
  sex: 'female' | 'male';
  age: number;
  street: string;
  town: keyof typeof TOWNS;
  /** Lives with the patient listed just before. */
  isHousemate?: boolean;
  fields?: Partial<Patient>;
  prescriptions: SamplePrescription[];
}
