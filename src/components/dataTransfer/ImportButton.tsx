import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importPatients } from '../../actions/patients/importPatients';
import { listReadyPatients } from '../../domain/patientCsv/previewImport';
import type { PreviewRow } from '../../domain/patientCsv/previewImport';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { Typography } from '../Typography';

export function ImportButton({ rows }: { rows: PreviewRow[] }): ReactElement {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const patients = useMemo(() => listReadyPatients(rows), [rows]);
  const leftOutCount = rows.length - patients.length;
  const confirmImport = useTask(async () => {
    const count = await runAction(importPatients, patients);
    showSuccessToast(t('import.done', { count }));
    navigation.popTo('Tabs', { screen: 'Patients' });
  });

  return (
    <>
      {leftOutCount > 0 && (
        <Typography variant="secondary" align="center">
          {t('import.leftOut', { count: leftOutCount })}
        </Typography>
      )}
      <Button
        label={t('import.confirm', { count: patients.length })}
        isLoading={confirmImport.isRunning}
        onPress={confirmImport.run}
      />
    </>
  );
}
