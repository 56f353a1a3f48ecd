import type { Profile } from '../../api/schema';
import { decodeRow } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns null until the nurse has filled in her practice profile. */
export async function findProfile(reader: Reader): Promise<Profile | null> {
  const row = await reader.selectFrom('profile').selectAll().executeTakeFirst();
  return row ? decodeRow('profile', row) : null;
}
