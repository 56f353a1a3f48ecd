import type { Coordinates } from '../../api/schema';

const EARTH_RADIUS_KM = 6371;
/** Road distance over straight-line distance. */
const DETOUR_FACTOR = 1.3;
export const AVERAGE_SPEED_KMH = 40;
const PARKING_MINUTES = 1;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function measureStraightKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** A leg with an unknown end counts for nothing. */
export function estimateTravel(
  from: Coordinates | null,
  to: Coordinates | null,
): { km: number; minutes: number } {
  const km = from && to ? DETOUR_FACTOR * measureStraightKm(from, to) : 0;
  return {
    km,
    minutes: km === 0 ? 0 : PARKING_MINUTES + (60 * km) / AVERAGE_SPEED_KMH,
  };
}
