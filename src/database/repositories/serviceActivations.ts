import type { OptionalService } from '../../api/schema';
import { deriveId } from '../../domain/identifiers/recordIds';
import type { Reader } from '../schema';

export function deriveActivationId(service: OptionalService): string {
  return deriveId('serviceActivation', service);
}

export async function listActiveServices(
  reader: Reader,
): Promise<OptionalService[]> {
  const rows = await reader
    .selectFrom('serviceActivation')
    .select('service')
    .where('active', '=', 1)
    .orderBy('service')
    .execute();
  return rows.map(row => row.service);
}
