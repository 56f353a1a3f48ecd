import { z } from 'zod';
import type { PrescribedAct, Prescription } from '../../api/schema';
import { withMessage } from '../../localization/describeIssue';
import { defineInteger, defineOptionalText } from '../../utils/fieldSchemas';
import type { LocalDate, LocalTime } from '../dates';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { createId } from '../identifiers/recordIds';
import { validatePrescriberId } from '../identifiers/validatePrescriberId';
import { timesSchema, treatmentSchema } from './treatmentFormSchema';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_ACT_COUNT = 20;
export const MAX_TREATMENT_COUNT = 30;
export const MAX_PHOTO_COUNT = 10;
// The limit of Prescription.photoIds in the API schema, which leaves room for the pages of several phones.
const MAX_MERGED_PHOTO_COUNT = 50;

export const durationSchema = defineInteger(1, 365);

const actSchema = z
  .object({
    id: z.uuid(),
    actCode: z.string().min(1).max(60),
    times: timesSchema.min(1),
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
    intervalDays: defineInteger(2, 365).nullable(),
  })
  .transform((act): PrescribedAct => ({ ...act, perDay: act.times.length }));

export const prescriptionFormSchema = z
  .object({
    prescriberId: z
      .string()
      .overwrite(normalizeIdentifier)
      .min(1)
      .refine(
        prescriberId => validatePrescriberId(prescriberId) !== 'invalid_format',
        withMessage('prescriptions:errors.prescriberId'),
      ),
    prescriberName: defineOptionalText(200),
    issuedOn: z.iso.date(),
    startOn: z.iso.date(),
    durationDays: durationSchema,
    exemption: z
      .enum(['long_term_illness', 'maternity', 'work_accident'])
      .nullable(),
    requiresNightCare: z.boolean(),
    requiresDailyCare: z.boolean(),
    hasPriorAgreement: z.boolean(),
    careLocation: z.enum(['home', 'practice']),
    acts: z.array(actSchema).max(MAX_ACT_COUNT),
    treatments: z.array(treatmentSchema).max(MAX_TREATMENT_COUNT),
    photoIds: z.array(z.uuid()).max(MAX_MERGED_PHOTO_COUNT),
  })
  .refine(({ acts, treatments }) => acts.length + treatments.length > 0, {
    path: ['acts'],
    // Reported with the errors of the other fields, not after they are fixed.
    when: () => true,
    ...withMessage('prescriptions:errors.noCare'),
  });

export type PrescriptionFormInput = z.input<typeof prescriptionFormSchema>;
export type PrescriptionFormValues = z.output<typeof prescriptionFormSchema>;
export type ActInput = z.input<typeof actSchema>;

export function createPrescriptionFormInput(
  today: LocalDate,
): PrescriptionFormInput {
  return {
    prescriberId: '',
    prescriberName: '',
    issuedOn: today,
    startOn: today,
    durationDays: '',
    exemption: null,
    requiresNightCare: false,
    requiresDailyCare: false,
    hasPriorAgreement: false,
    careLocation: 'home',
    acts: [],
    treatments: [],
    photoIds: [],
  };
}

/** Returns an act done every day at time. */
export function createActInput(actCode: string, time: LocalTime): ActInput {
  return {
    id: createId(),
    actCode,
    times: [time],
    weekdays: ALL_WEEKDAYS,
    intervalDays: null,
  };
}

export function toPrescriptionFormInput(
  prescription: Prescription,
): PrescriptionFormInput {
  return {
    prescriberId: prescription.prescriberId,
    prescriberName: prescription.prescriberName ?? '',
    issuedOn: prescription.issuedOn,
    startOn: prescription.startOn,
    durationDays: String(prescription.durationDays),
    exemption: prescription.exemption,
    requiresNightCare: prescription.requiresNightCare,
    requiresDailyCare: prescription.requiresDailyCare,
    hasPriorAgreement: prescription.hasPriorAgreement,
    careLocation: prescription.careLocation,
    acts: prescription.acts.map(
      ({ id, actCode, times, weekdays, intervalDays }) => ({
        id,
        actCode,
        times,
        weekdays: intervalDays === null ? weekdays : ALL_WEEKDAYS,
        intervalDays: intervalDays === null ? null : String(intervalDays),
      }),
    ),
    treatments: prescription.treatments,
    photoIds: prescription.photoIds,
  };
}

export function toNewPrescription(
  patientId: string,
  values: PrescriptionFormValues,
  now: Date,
): Prescription {
  return {
    ...values,
    id: createId(),
    patientId,
    status: 'active',
    endedOn: null,
    suspensions: [],
    createdAt: now.toISOString(),
  };
}
