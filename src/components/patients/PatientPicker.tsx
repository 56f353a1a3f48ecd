import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { searchPatients } from '../../database/repositories/patients';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { QueryContent } from '../QueryContent';
import { SearchField } from '../SearchField';
import { SelectableCard } from '../SelectableCard';
import { Typography } from '../Typography';

const MAX_RESULT_COUNT = 30;

interface PatientPickerProps {
  selectedId?: string | null;
  excludedId?: string;
  onPick: (patient: Patient) => void;
  /** Offered when no patient matches. */
  onAdd?: () => void;
}

/** A search field above the first matching patients. Goes in a scrolling screen or a sheet. */
export function PatientPicker({
  selectedId,
  excludedId,
  onPick,
  onAdd,
}: PatientPickerProps): ReactElement {
  const { t } = useTranslation('patients');
  const { formatDate } = useFormatters();
  const [query, setQuery] = useState('');
  const patientsQuery = useQuery(searchPatients, { query }, MAX_RESULT_COUNT);

  function renderPatients(matches: Patient[]): ReactElement {
    const patients = matches.filter(patient => patient.id !== excludedId);
    if (patients.length === 0) {
      return (
        <EmptyState
          glyph={SearchX}
          title={t('list.noMatchTitle')}
          action={onAdd && { label: t('form.newTitle'), onPress: onAdd }}
        />
      );
    }
    return (
      <Column gap="small">
        {patients.map(patient => (
          <SelectableCard
            key={patient.id}
            role="radio"
            title={formatFullName(patient)}
            subtitle={formatDate(patient.birthDate)}
            leading={<Avatar person={patient} />}
            isSelected={patient.id === selectedId}
            onPress={() => onPick(patient)}
          />
        ))}
        {matches.length === MAX_RESULT_COUNT && (
          <Typography variant="secondary" align="center">
            {t('list.searchForMore')}
          </Typography>
        )}
      </Column>
    );
  }

  return (
    <Column>
      <SearchField label={t('list.search')} value={query} onChange={setQuery} />
      <QueryContent query={patientsQuery}>{renderPatients}</QueryContent>
    </Column>
  );
}
