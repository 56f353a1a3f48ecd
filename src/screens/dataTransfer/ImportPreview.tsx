import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { ImportButton } from '../../components/dataTransfer/ImportButton';
import { ImportSettings } from '../../components/dataTransfer/ImportSettings';
import { PreviewRowCard } from '../../components/dataTransfer/PreviewRowCard';
import { FilterPills } from '../../components/FilterPills';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, screenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { groupBy } from '../../domain/groupBy';
import { hasGarbledCell } from '../../domain/patientCsv/previewImport';
import type { PreviewRow } from '../../domain/patientCsv/previewImport';
import type { ImportFile } from '../../domain/patientCsv/readImportFile';
import { describeError } from '../../localization/describeError';
import { usePreviewRows } from './usePreviewRows';

const STATUSES: PreviewRow['status'][] = ['invalid', 'ready', 'duplicate'];

interface ImportPreviewProps {
  file: ImportFile;
  onChange: (file: ImportFile) => void;
  onPickFile: () => void;
}

export function ImportPreview({
  file,
  onChange,
  onPickFile,
}: ImportPreviewProps): ReactElement {
  const { t, i18n } = useTranslation('dataTransfer');
  const { rows, checkedCount, error: previewError } = usePreviewRows(file);
  const error = file.error ?? previewError;
  const rowsByStatus = useMemo(() => groupBy(rows, row => row.status), [rows]);
  const hasGarbledText = useMemo(() => rows.some(hasGarbledCell), [rows]);
  const [chosenStatus, setChosenStatus] = useState<PreviewRow['status']>();
  const statuses = STATUSES.filter(value => rowsByStatus.has(value));
  const status = statuses.find(value => value === chosenStatus) ?? statuses[0];
  const pickAction = {
    label: t('import.chooseOtherFile'),
    glyph: FileUp,
    onPress: onPickFile,
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('import.previewTitle')}
          subtitle={file.source.fileName}
          trailing={rowsByStatus.has('ready') && <IconButton {...pickAction} />}
        >
          {status && (
            <FilterPills
              options={statuses.map(value => ({
                value,
                label: t(`statuses.${value}`),
                count: rowsByStatus.get(value)?.length,
              }))}
              value={status}
              onChange={setChosenStatus}
            />
          )}
        </ScreenHeader>
      }
      footer={
        rowsByStatus.has('ready') ? (
          <ImportButton rows={rows} />
        ) : (
          <Button {...pickAction} variant="secondary" />
        )
      }
    >
      <FlatList
        key={chosenStatus}
        data={status && rowsByStatus.get(status)}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={({ item }) => <PreviewRowCard row={item} />}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <Column gap="large">
            {error !== null && (
              <Notice tone="blocking" message={describeError(i18n, error)} />
            )}
            {hasGarbledText && (
              <Notice tone="advisory" message={t('encoding.garbled')} />
            )}
            <ImportSettings file={file} onChange={onChange} />
            {checkedCount !== null && (
              <Column gap="small">
                <Typography variant="secondary">
                  {t('import.checking')}
                </Typography>
                <ProgressBar
                  label={t('import.checking')}
                  value={checkedCount}
                  max={file.rows.length}
                />
              </Column>
            )}
            {status === 'invalid' && (
              <Typography variant="secondary">{t('rows.fixHint')}</Typography>
            )}
          </Column>
        }
      />
    </Screen>
  );
}
