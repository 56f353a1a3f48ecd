import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPatients } from '../../database/repositories/patients';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import type { LocalDate } from '../../domain/dates';
import { EmptyState } from '../EmptyState';

export function EmptyRound({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation(['round', 'visit']);
  const navigation = useNavigation<RootNavigation>();
  const patients = useQuery(searchPatients, { query: '' }, 1).data;
  if (patients === undefined) {
    return null;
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
