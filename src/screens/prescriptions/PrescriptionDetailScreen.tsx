import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient, Prescription } from '../../api/schema';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FallbackScreen } from '../../components/FallbackScreen';
import { IconButton } from '../../components/IconButton';
import { PhotoThumbnails } from '../../components/photos/PhotoThumbnails';
import { PrescribedActList } from '../../components/prescriptions/PrescribedActList';
import { PrescriptionActions } from '../../components/prescriptions/PrescriptionActions';
import { PrescriptionFacts } from '../../components/prescriptions/PrescriptionFacts';
import { PrescriptionPhotos } from '../../components/prescriptions/PrescriptionPhotos';
import { PrescriptionProgress } from '../../components/prescriptions/PrescriptionProgress';
import { PrescriptionSuspensions } from '../../components/prescriptions/PrescriptionSuspensions';
import { TreatmentList } from '../../components/prescriptions/TreatmentList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';
import { formatFullName } from '../../utils/names';

async function getPrescriptionWithPatient(
  reader: Reader,
  prescriptionId: string,
): Promise<{ prescription: Prescription; patient: Patient }> {
  const prescription = await getRecord(reader, 'prescription', prescriptionId);
  const patient = await getRecord(reader, 'patient', prescription.patientId);
  return { prescription, patient };
}

export function PrescriptionDetailScreen({
  navigation,
  route,
}: ScreenProps<'PrescriptionDetail'>): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { prescriptionId } = route.params;
  const query = useQuery(getPrescriptionWithPatient, prescriptionId);
  if (query.data === undefined) {
    return <FallbackScreen title={t('detail.title')} query={query} />;
  }
  const { prescription, patient } = query.data;
  const { patientId, acts, treatments, suspensions, photoIds } = prescription;
  const isEditable = patient.deletedAt === null;

  const editButton = (
    <IconButton
      glyph={Pencil}
      label={t('form.editTitle')}
      onPress={() =>
        navigation.navigate('PrescriptionForm', { patientId, prescriptionId })
      }
    />
  );
  const renewButton = (
    <Button
      label={t('detail.renew')}
      glyph={RefreshCw}
      onPress={() =>
        navigation.navigate('PrescriptionForm', {
          patientId,
          renewedPrescriptionId: prescriptionId,
        })
      }
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('detail.title')}
          subtitle={formatFullName(patient)}
          trailing={isEditable && editButton}
        />
      }
      footer={isEditable && renewButton}
    >
      <Card>
        <PrescriptionProgress prescription={prescription} />
      </Card>
      {isEditable && suspensions.length > 0 && (
        <PrescriptionSuspensions prescription={prescription} />
      )}
      {acts.length > 0 && <PrescribedActList acts={acts} />}
      <TreatmentList treatments={treatments} />
      {isEditable ? (
        <PrescriptionPhotos prescription={prescription} />
      ) : (
        <PhotoThumbnails prescriptionId={prescriptionId} photoIds={photoIds} />
      )}
      <PrescriptionFacts prescription={prescription} />
      {isEditable && <PrescriptionActions prescription={prescription} />}
    </Screen>
  );
}
