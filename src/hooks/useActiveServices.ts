import type { OptionalService } from '../api/schema';
import { listActiveServices } from '../database/repositories/serviceActivations';
import { useQuery } from './useQuery';

/** Returns the optional services that are switched on. Empty while they load. */
export function useActiveServices(): OptionalService[] {
  return useQuery(listActiveServices).data ?? [];
}
