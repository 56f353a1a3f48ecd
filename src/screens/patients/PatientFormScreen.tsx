import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { FallbackScreen } from '../../components/FallbackScreen';
import { getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';
import { PatientForm } from './PatientForm';

async function getEditedPatient(
  reader: Reader,
  patientId: string | undefined,
): Promise<Patient | null> {
  return patientId === undefined
    ? null
    : getRecord(reader, 'patient', patientId);
}

export function PatientFormScreen({
  route,
}: ScreenProps<'PatientForm'>): ReactElement {
  const { t } = useTranslation('patients');
  const { patientId, focusField } = route.params ?? {};
  const query = useQuery(getEditedPatient, patientId);
  const title = t(patientId === undefined ? 'form.newTitle' : 'form.editTitle');
  if (query.data === undefined) {
    return <FallbackScreen title={title} query={query} />;
  }
  return (
    <PatientForm
      key={query.data?.id}
      title={title}
      patient={query.data}
      focusField={focusField}
    />
  );
}
