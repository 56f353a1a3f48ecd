import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { MAX_FILE_BYTE_COUNT } from '../../domain/patientCsv/readCsvTable';
import { readImportFile } from '../../domain/patientCsv/readImportFile';
import type { ImportFile } from '../../domain/patientCsv/readImportFile';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { UserFacingError } from '../../localization/Message';
import { ImportPreview } from './ImportPreview';

const STEPS = [
  { name: 'export', glyph: FileSpreadsheet },
  { name: 'choose', glyph: FileUp },
  { name: 'review', glyph: ListChecks },
] as const;

export function PatientImportScreen(): ReactElement {
  const { t } = useTranslation('dataTransfer');
  const { documents } = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  const pickFile = useTask(async () => {
    const result = await documents.pickCsvFile(MAX_FILE_BYTE_COUNT);
    if (result.outcome === 'too_large') {
      throw new UserFacingError('dataTransfer:fileErrors.tooLarge');
    }
    if (result.outcome === 'picked') {
      setFile(readImportFile(result.file, 'utf-8'));
    }
  });

  if (file !== null) {
    return (
      <ImportPreview file={file} onChange={setFile} onPickFile={pickFile.run} />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('import.title')} />}
      footer={
        <Button
          label={t('import.chooseFile')}
          glyph={FileUp}
          isLoading={pickFile.isRunning}
          onPress={pickFile.run}
        />
      }
    >
      <Section title={t('import.introTitle')}>
        <Card gap="large">
          {STEPS.map(({ name, glyph }) => (
            <ListRow
              key={name}
              title={t(`import.steps.${name}`)}
              subtitle={t(`import.steps.${name}Hint`)}
              leading={<IconCircle glyph={glyph} />}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
