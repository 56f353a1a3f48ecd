import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CSV_FIELDS, getFieldLabel } from '../../domain/patientCsv/csvFields';
import type { CsvField } from '../../domain/patientCsv/csvFields';
import { assignColumn } from '../../domain/patientCsv/matchColumns';
import type { ColumnMapping } from '../../domain/patientCsv/matchColumns';
import type { CsvTable } from '../../domain/patientCsv/readCsvTable';
import { Badge } from '../Badge';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceField } from '../form/ChoiceField';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { truncateText } from './truncateText';

const EXAMPLE_ROW_COUNT = 3;

interface ColumnSheetProps extends CsvTable {
  initialMapping: ColumnMapping;
  onConfirm: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

export function ColumnSheet({
  titles,
  rows,
  initialMapping,
  onConfirm,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['dataTransfer', 'common']);
  const [mapping, setMapping] = useState(initialMapping);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const describeField = (field?: CsvField | null): string =>
    field ? getFieldLabel(i18n, field) : t('columns.ignored');
  const listExamples = (columnIndex: number): string[] =>
    rows
      .slice(0, EXAMPLE_ROW_COUNT)
      .flatMap(({ cells }) => cells[columnIndex] || []);

  function confirmMapping(): void {
    onConfirm(mapping);
    onClose();
  }

  return (
    <BottomSheet
      title={t('columns.title')}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.confirm')} onPress={confirmMapping} />
      }
    >
      {titles.map((title, index) => (
        <Card key={index} onPress={() => setEditedIndex(index)}>
          <Row>
            <Column gap="tiny" align="flex-start" fill>
              <Typography variant="bodyStrong">{title}</Typography>
              <Typography variant="secondary">
                {truncateText(listExamples(index).join(' · '))}
              </Typography>
              <Badge
                label={describeField(mapping[index])}
                tone={mapping[index] ? 'success' : 'advisory'}
              />
            </Column>
            <Icon glyph={ChevronRight} color="secondaryText" />
          </Row>
        </Card>
      ))}
      {editedIndex !== null && (
        <BottomSheet
          title={t('columns.untitled', { number: editedIndex + 1 })}
          onClose={() => setEditedIndex(null)}
        >
          <ChoiceField
            label={t('columns.choose', { title: titles[editedIndex] })}
            options={[null, ...CSV_FIELDS].map(value => ({
              value,
              label: describeField(value),
            }))}
            value={mapping[editedIndex] ?? null}
            onChange={field => {
              setMapping(assignColumn(mapping, editedIndex, field));
              setEditedIndex(null);
            }}
          />
        </BottomSheet>
      )}
    </BottomSheet>
  );
}
