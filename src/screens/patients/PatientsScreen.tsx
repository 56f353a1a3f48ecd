import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { PatientCard } from '../../components/patients/PatientCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { searchPatients } from '../../database/repositories/patients';
import type { CareScope } from '../../database/repositories/patients';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { TabScreenProps } from '../../navigation/types';

const SCOPES: CareScope[] = ['all', 'inCare', 'endingSoon', 'withoutCare'];

export function PatientsScreen({
  navigation,
}: TabScreenProps<'Patients'>): ReactElement {
  const { t } = useTranslation(['patients', 'common']);
  const today = useToday();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<CareScope>('all');
  const patientsQuery = usePagedQuery(searchPatients, {
    query,
    care: { scope, today },
  });
  const importAction = {
    label: t('list.import'),
    onPress: () => navigation.navigate('PatientImport'),
  };

  function clearFilters(): void {
    setQuery('');
    setScope('all');
  }

  const emptyState =
    query === '' && scope === 'all' ? (
      <EmptyState
        glyph={Users}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={importAction}
      />
    ) : (
      <EmptyState
        glyph={SearchX}
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
        action={{ label: t('list.showAll'), onPress: clearFilters }}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('list.title')}
          leading={null}
          trailing={<IconButton glyph={FileUp} {...importAction} />}
        >
          <SearchField
            label={t('list.search')}
            value={query}
            onChange={setQuery}
          />
          <FilterPills
            options={SCOPES.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('common:actions.add')}
          glyph={Plus}
          onPress={() => navigation.navigate('PatientForm')}
        />
      }
    >
      <PagedList
        query={patientsQuery}
        renderItem={patient => <PatientCard patient={patient} today={today} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
