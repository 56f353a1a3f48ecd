import type { Visit } from '../../api/schema';
import { findRecord, getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { isVisitFrozen } from '../../domain/visits/visitState';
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

/** Refuses a visit that is skipped, or whose invoice is no longer a draft. */
export async function getEditableVisit(
  reader: Reader,
  visitId: string,
): Promise<Visit> {
  const visit = await getRecord(reader, 'visit', visitId);
  if (visit.status === 'skipped') {
    throw new UserFacingError('visit:errors.skipped');
  }
  const invoice =
    visit.invoiceId === null
      ? null
      : await findRecord(reader, 'invoice', visit.invoiceId);
  if (isVisitFrozen(visit, invoice)) {
    throw new UserFacingError('visit:frozen');
  }
  return visit;
}
