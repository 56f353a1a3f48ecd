import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldLabel } from '../../domain/patientCsv/csvFields';
import { listMissingFields } from '../../domain/patientCsv/matchColumns';
import { CSV_ENCODINGS } from '../../domain/patientCsv/readCsvTable';
import { changeEncoding } from '../../domain/patientCsv/readImportFile';
import type { ImportFile } from '../../domain/patientCsv/readImportFile';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ChoiceField } from '../form/ChoiceField';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { ColumnSheet } from './ColumnSheet';
import { truncateText } from './truncateText';

interface ImportSettingsProps {
  file: ImportFile;
  onChange: (file: ImportFile) => void;
}

/** The encoding and the column matching, which the nurse can correct. */
export function ImportSettings({
  file,
  onChange,
}: ImportSettingsProps): ReactElement {
  const { t, i18n } = useTranslation('dataTransfer');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isReadable = file.error === null;
  const titles = file.titles.map(
    (title, index) =>
      truncateText(title) || t('columns.untitled', { number: index + 1 }),
  );
  const ignoredTitles = titles.filter((_, index) => !file.mapping[index]);
  const missingLabels = listMissingFields(file.mapping).map(field =>
    getFieldLabel(i18n, field),
  );

  return (
    <>
      {isReadable && missingLabels.length > 0 && (
        <Notice
          tone="advisory"
          message={t('columns.missing', { labels: missingLabels.join(', ') })}
          action={{
            label: t('columns.match'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      <Card gap="small">
        <ChoiceField
          label={t('encoding.label')}
          options={CSV_ENCODINGS.map(value => ({
            value,
            label: t(`encoding.${value}`),
          }))}
          value={file.encoding}
          onChange={encoding => onChange(changeEncoding(file, encoding))}
        />
        {isReadable && (
          <>
            <Divider />
            <ListRow
              title={t('columns.title')}
              subtitle={
                ignoredTitles.length > 0
                  ? t('columns.ignoredList', {
                      titles: truncateText(ignoredTitles.join(', ')),
                    })
                  : t('columns.allMatched')
              }
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
      </Card>
      {isSheetOpen && (
        <ColumnSheet
          titles={titles}
          rows={file.rows}
          initialMapping={file.mapping}
          onConfirm={mapping => onChange({ ...file, mapping })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
