import { z } from 'zod';
import { defineRequiredText } from '../../utils/fieldSchemas';

export const MAX_TIMES_PER_DAY = 6;

export const timesSchema = z
  .array(z.iso.time({ precision: z.TimePrecision.Minute }))
  .max(MAX_TIMES_PER_DAY)
  .overwrite(times => [...times].sort());

export const treatmentSchema = z.object({
  id: z.uuid(),
  drug: defineRequiredText(200),
  dose: defineRequiredText(100),
  schedule: z.string().trim().max(200),
  times: timesSchema,
  endOn: z.iso.date(),
});

/** The end date is required, and empty when the form opens without a duration. */
export const treatmentFormSchema = treatmentSchema.extend({
  endOn: z.iso.date().nullable().pipe(z.string()),
});

export type TreatmentFormInput = z.input<typeof treatmentFormSchema>;
