import { z } from 'zod';
import { withMessage } from '../../localization/describeIssue';
import {
  defineOptionalText,
  defineRequiredText,
} from '../../utils/fieldSchemas';
import { TELECONSULTATION_ACT_CODES } from './teleconsultationActs';

const MAX_URL_LENGTH = 500;

/** A link copied from a text message often lacks its scheme. */
function addMissingScheme(text: string): string {
  return text === '' || /^[a-z]+:/i.test(text) ? text : `https://${text}`;
}

/** The link is optional, since doctors often send it shortly before the call. */
export const appointmentFormSchema = z.object({
  doctorName: defineRequiredText(200),
  videoUrl: z
    .string()
    .trim()
    .overwrite(addMissingScheme)
    .refine(
      url => url === '' || /^https:\/\/[^\s/.]+\.\S+$/i.test(url),
      withMessage('teleconsultation:errors.link'),
    )
    .pipe(defineOptionalText(MAX_URL_LENGTH)),
});

export const teleconsultationFormSchema = appointmentFormSchema
  .extend({
    actCode: z.enum(TELECONSULTATION_ACT_CODES),
    plannedAt: z.string(),
    /** The visit during which it takes place, for teleconsultation_with_care. Its time replaces plannedAt. */
    careVisitId: z.string().nullable(),
  })
  .refine(
    ({ actCode, careVisitId }) =>
      actCode !== 'teleconsultation_with_care' || careVisitId !== null,
    {
      ...withMessage('teleconsultation:errors.careVisit'),
      path: ['careVisitId'],
    },
  );

export type Appointment = z.output<typeof appointmentFormSchema>;
export type TeleconsultationPlan = z.output<typeof teleconsultationFormSchema>;
export type TeleconsultationFormInput = z.input<
  typeof teleconsultationFormSchema
>;
