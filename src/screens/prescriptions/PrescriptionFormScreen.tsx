import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../components/FallbackScreen';
import { getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { useQuery } from '../../hooks/useQuery';
import type { RootRoutes, ScreenProps } from '../../navigation/types';
import { PrescriptionForm } from './PrescriptionForm';
import type { PrescriptionFormRecords } from './PrescriptionForm';

async function getFormRecords(
  reader: Reader,
  {
    patientId,
    prescriptionId,
    renewedPrescriptionId,
  }: RootRoutes['PrescriptionForm'],
): Promise<PrescriptionFormRecords> {
  return {
    patient: await getRecord(reader, 'patient', patientId),
    edited: prescriptionId
      ? await getRecord(reader, 'prescription', prescriptionId)
      : null,
    renewed: renewedPrescriptionId
      ? await getRecord(reader, 'prescription', renewedPrescriptionId)
      : null,
  };
}

export function PrescriptionFormScreen({
  route: { params },
}: ScreenProps<'PrescriptionForm'>): ReactElement {
  const { t } = useTranslation('prescriptions');
  const query = useQuery(getFormRecords, params);
  const newTitle = t(
    params.renewedPrescriptionId ? 'form.renewTitle' : 'form.newTitle',
  );
  const title = params.prescriptionId ? t('form.editTitle') : newTitle;
  if (query.data === undefined) {
    return <FallbackScreen title={title} query={query} />;
  }
  const { patient, edited, renewed } = query.data;
  return (
    <PrescriptionForm
      key={(edited ?? renewed ?? patient).id}
      {...query.data}
      title={title}
      focusField={params.focusField}
    />
  );
}
