import { z } from 'zod';
import { defineDecimal } from '../../utils/fieldSchemas';

export const TRAVEL_ZONES = ['plain', 'mountain', 'urban'] as const;

// Below 1,000, so that a formatted distance has no thousands separator and can be edited again.
const MAX_ROUND_TRIP_KM = 999;

export const travelFormSchema = z.object({
  zone: z.enum(TRAVEL_ZONES),
  roundTripKm: z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(defineDecimal(0, MAX_ROUND_TRIP_KM)),
});
