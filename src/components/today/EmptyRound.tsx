import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { searchPatients } from '../../database/repositories/patients';
import type { LocalDate } from '../../domain/dates';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../ListSkeleton';

export function EmptyRound({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['round', 'visit']);
  const navigation = useNavigation<RootNavigation>();
  const patients = useQuery(searchPatients, { query: '' }, 1).data;
  const isDownloaded = useStore(
    useRuntime().sync.store,
    state => state.isWorkingSetComplete,
  );
  if (patients === undefined || !isDownloaded) {
    return <ListSkeleton />;
  }
  const action =
    patients.length === 0
      ? {
          label: t('empty.addPatient'),
          onPress: () => navigation.navigate('PatientForm'),
        }
      : {
          label: t('visit:add.title'),
          onPress: () => navigation.navigate('AddVisit', { date }),
        };
  return (
    <EmptyState
      glyph={CalendarCheck}
      title={t('empty.title')}
      message={t('empty.message')}
      action={action}
    />
  );
}
