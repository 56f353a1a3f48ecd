import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPatientRecord } from '../../database/repositories/patientRecord';
import { splitSearchWords } from '../../domain/searchText';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { requireFullHistory } from '../../runtime/exports/requireFullHistory';
import { buildPdf } from '../../utils/pdf/buildPdf';
import { Button } from '../Button';
import { describeRecordPdf } from './describeRecordPdf';
import { RECORD_NAMESPACES } from './recordTables';

export function ExportRecordButton({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const { t } = useTranslation(RECORD_NAMESPACES);
  const runtime = useRuntime();
  const formatters = useFormatters();
  const today = useToday();
  const { getActLabel, isLoading } = useActCatalogue();

  const exportRecord = useTask(async () => {
    await requireFullHistory(runtime);
    const { documents } = runtime.services;
    const record = await getPatientRecord(runtime.database.reader, patientId);
    const content = describeRecordPdf(record, today, {
      ...formatters,
      t,
      getActLabel,
    });
    const name = splitSearchWords(record.patient.lastName).join('-');
    await documents.shareFile({
      fileName: t('record.fileName', { name, date: today }),
      mimeType: 'application/pdf',
      bytes: await buildPdf(documents, content),
    });
  });

  return (
    <Button
      label={t('record.action')}
      glyph={Share}
      variant="secondary"
      isCompact
      isDisabled={isLoading}
      isLoading={exportRecord.isRunning}
      onPress={exportRecord.run}
    />
  );
}
