import { z } from 'zod';
import type { Profile } from '../../api/schema';
import { defineRequiredText } from '../../utils/fieldSchemas';
import { defineDigits, defineOptionalDigits } from './defineDigits';

export const profileFormSchema = z.object({
  firstName: defineRequiredText(100),
  lastName: defineRequiredText(100),
  professionalId: defineDigits(9),
  billingId: defineRequiredText(20),
  rpps: defineOptionalDigits(11),
  postcode: defineDigits(5),
  zone: z.enum(['plain', 'mountain', 'urban']),
});

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileDetails = z.output<typeof profileFormSchema>;

export function toProfileFormValues(
  profile: Profile | null,
): ProfileFormValues {
  return {
    firstName: profile?.firstName ?? '',
    lastName: profile?.lastName ?? '',
    professionalId: profile?.professionalId ?? '',
    billingId: profile?.billingId ?? '',
    rpps: profile?.rpps ?? '',
    postcode: profile?.postcode ?? '',
    zone: profile?.zone ?? 'plain',
  };
}
