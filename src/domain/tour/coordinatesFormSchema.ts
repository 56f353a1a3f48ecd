import { z } from 'zod';
import type { Coordinates } from '../../api/schema';
import { withMessage } from '../../localization/describeIssue';

const DEGREES = String.raw`(-?\d{1,3}[.,]\d+)°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}(?: ?([NS]))?[\s,;]+${DEGREES}(?: ?([EWO]))?\)?$`,
  'i',
);

/** O is the French initial of west. */
function parseDegrees(text: string, hemisphere = ''): number {
  const degrees = Number(text.replace(',', '.'));
  return /[SWO]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads decimal degrees as map apps copy them: "45.9897, 4.7189" or "48,39° N, 4,49° O". */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().replace(/\s+/g, ' '));
  if (match === null) {
    return null;
  }
  const latitude = parseDegrees(match[1]!, match[2]);
  const longitude = parseDegrees(match[3]!, match[4]);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : null;
}

export function formatCoordinates({
  latitude,
  longitude,
}: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Blank input clears the position. */
export const coordinatesFormSchema = z.object({
  coordinates: z
    .string()
    .trim()
    .refine(
      text => text === '' || parseCoordinates(text) !== null,
      withMessage('tour:position.invalid'),
    )
    .transform(parseCoordinates),
});
