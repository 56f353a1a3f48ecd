import type { Visit } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { UserFacingError } from '../../localization/Message';

/** Refuses a visit that is validated or skipped, as another phone may just have made it. */
export async function getOpenVisit(
  reader: Reader,
  visitId: string,
): Promise<Visit> {
  const visit = await getRecord(reader, 'visit', visitId);
  if (visit.status === 'validated' || visit.status === 'skipped') {
    throw new UserFacingError(`visit:errors.${visit.status}`);
  }
  return visit;
}
