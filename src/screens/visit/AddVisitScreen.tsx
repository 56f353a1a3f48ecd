import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientPicker } from '../../components/patients/PatientPicker';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AddVisitForm } from '../../components/visits/AddVisitForm';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function AddVisitScreen({
  route: { params },
  navigation,
}: ScreenProps<'AddVisit'>): ReactElement {
  const { t } = useTranslation('visit');
  const query = useQuery(
    getOptionalRecord<'patient'>,
    'patient',
    params.patientId,
  );
  if (query.data) {
    return <AddVisitForm patient={query.data} date={params.date} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('add.title')}
          subtitle={t('add.choosePatient')}
        />
      }
    >
      <QueryContent query={query}>
        {() => (
          <PatientPicker
            onPick={({ id }) => navigation.setParams({ patientId: id })}
            onAdd={() => navigation.navigate('PatientForm')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
