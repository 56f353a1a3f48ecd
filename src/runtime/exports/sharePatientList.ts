import { listAllPatients } from '../../database/repositories/patientList';
import { toLocalDate } from '../../domain/dates';
import { buildPatientCsv } from '../../domain/patientCsv/buildPatientCsv';
import { CSV_MIME_TYPE } from '../../utils/csv/buildCsv';
import type { Runtime } from '../Runtime';
import { requireFullHistory } from './requireFullHistory';

export async function sharePatientList(runtime: Runtime): Promise<void> {
  const { database, i18n, services } = runtime;
  await requireFullHistory(runtime);
  await services.documents.shareFile({
    fileName: `chevet-patients-${toLocalDate(services.clock.getNow())}.csv`,
    mimeType: CSV_MIME_TYPE,
    bytes: await buildPatientCsv(i18n, await listAllPatients(database.reader)),
  });
}
