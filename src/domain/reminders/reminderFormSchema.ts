import { z } from 'zod';
import { defineRequiredText } from '../../utils/fieldSchemas';

export const reminderFormSchema = z.object({
  text: defineRequiredText(140),
  dueAt: z.string(),
  patientId: z.uuid().nullable(),
});
