import { z } from 'zod';
import type { FundScheme, Patient, TravelZone } from '../../api/schema';
import { withMessage } from '../../localization/describeIssue';
import {
  defineInteger,
  defineOptionalText,
  defineRequiredText,
} from '../../utils/fieldSchemas';
import type { LocalDate } from '../dates';
import { formatSsn } from '../identifiers/formatSsn';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { createId } from '../identifiers/recordIds';
import { validateSsn } from '../identifiers/validateSsn';
import { travelFormSchema } from '../visits/travelFormSchema';
import { formatBirthDate, parseBirthDate } from './birthDateText';

export interface PatientFormInput {
  lastName: string;
  firstName: string;
  /** As typed: dd/MM/yyyy. */
  birthDate: string;
  ssn: string;
  insuredName: string;
  birthRank: string;
  fundCode: string;
  fundScheme: FundScheme;
  complementaryId: string;
  memberNo: string;
  coverStartOn: LocalDate | null;
  coverEndOn: LocalDate | null;
  fullExemption: boolean;
  isPalliative: boolean;
  lastBsiOn: LocalDate | null;
  address: string;
  phone: string;
  accessNotes: string;
  allergies: string;
  contactName: string;
  contactPhone: string;
  nextVisitNote: string;
  usualTravel: { zone: TravelZone | null; roundTripKm: string };
}

export type PatientFormValues = Pick<Patient, keyof PatientFormInput>;

const EARLIEST_BIRTH_DATE = '1900-01-01';

function defineBirthDate(today: LocalDate): z.ZodType<LocalDate, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform(parseBirthDate)
    .refine(
      date => date !== null,
      withMessage('patients:errors.birthDateFormat'),
    )
    .pipe(
      z
        .string()
        .refine(
          date => EARLIEST_BIRTH_DATE <= date && date <= today,
          withMessage('patients:errors.birthDateRange'),
        ),
    );
}

const ssnSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .min(1)
  .refine(
    ssn => validateSsn(ssn) !== 'invalid_format',
    withMessage('patients:errors.ssnFormat'),
  )
  .refine(
    ssn => validateSsn(ssn) !== 'invalid_key',
    withMessage('patients:errors.ssnKey'),
  );

const fundCodeSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .refine(
    code => /^(\d{9})?$/.test(code),
    withMessage('patients:errors.fundCode'),
  )
  .pipe(defineOptionalText(9));

const phoneSchema = defineOptionalText(30).refine(
  phone => phone === null || /^\+?\d{4,}$/.test(phone.replace(/[\s.()-]/g, '')),
  withMessage('patients:errors.phone'),
);

const travelSchema = travelFormSchema
  .extend({ zone: travelFormSchema.shape.zone.nullable() })
  .transform(({ zone, roundTripKm }) =>
    zone === null ? null : { zone, roundTripKm },
  );

export function createPatientFormSchema(
  today: LocalDate,
): z.ZodType<PatientFormValues, PatientFormInput> {
  return z
    .object({
      lastName: defineRequiredText(100),
      firstName: defineRequiredText(100),
      birthDate: defineBirthDate(today),
      ssn: ssnSchema,
      insuredName: defineOptionalText(200),
      birthRank: defineInteger(1, 9),
      fundCode: fundCodeSchema,
      fundScheme: z.enum(['general', 'alsace_moselle']),
      complementaryId: defineOptionalText(40),
      memberNo: defineOptionalText(40),
      coverStartOn: z.iso.date().nullable(),
      coverEndOn: z.iso.date().nullable(),
      fullExemption: z.boolean(),
      isPalliative: z.boolean(),
      lastBsiOn: z.iso.date().nullable(),
      address: z.string().trim().max(300),
      phone: phoneSchema,
      accessNotes: defineOptionalText(1000),
      allergies: defineOptionalText(1000),
      contactName: defineOptionalText(200),
      contactPhone: phoneSchema,
      nextVisitNote: defineOptionalText(1000),
      usualTravel: travelSchema,
    })
    .refine(
      ({ coverStartOn, coverEndOn }) =>
        coverStartOn === null ||
        coverEndOn === null ||
        coverStartOn <= coverEndOn,
      { path: ['coverEndOn'], ...withMessage('patients:errors.coverOrder') },
    );
}

/** Null gives the empty form. */
export function toPatientFormInput(patient: Patient | null): PatientFormInput {
  return {
    lastName: patient?.lastName ?? '',
    firstName: patient?.firstName ?? '',
    birthDate: patient ? formatBirthDate(patient.birthDate) : '',
    ssn: patient ? formatSsn(patient.ssn) : '',
    insuredName: patient?.insuredName ?? '',
    birthRank: String(patient?.birthRank ?? 1),
    fundCode: patient?.fundCode ?? '',
    fundScheme: patient?.fundScheme ?? 'general',
    complementaryId: patient?.complementaryId ?? '',
    memberNo: patient?.memberNo ?? '',
    coverStartOn: patient?.coverStartOn ?? null,
    coverEndOn: patient?.coverEndOn ?? null,
    fullExemption: patient?.fullExemption ?? false,
    isPalliative: patient?.isPalliative ?? false,
    lastBsiOn: patient?.lastBsiOn ?? null,
    address: patient?.address ?? '',
    phone: patient?.phone ?? '',
    accessNotes: patient?.accessNotes ?? '',
    allergies: patient?.allergies ?? '',
    contactName: patient?.contactName ?? '',
    contactPhone: patient?.contactPhone ?? '',
    nextVisitNote: patient?.nextVisitNote ?? '',
    usualTravel: {
      zone: patient?.usualTravel?.zone ?? null,
      roundTripKm: String(patient?.usualTravel?.roundTripKm ?? ''),
    },
  };
}

export function toNewPatient(values: PatientFormValues, now: Date): Patient {
  return {
    ...values,
    id: createId(),
    householdId: null,
    coordinates: null,
    createdAt: now.toISOString(),
    deletedAt: null,
  };
}
