import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { ExportRecordButton } from '../dataTransfer/ExportRecordButton';
import { Notice } from '../Notice';
import { PatientNotices } from '../visits/PatientNotices';
import { DeletePatientButton } from './DeletePatientButton';
import { PatientContacts } from './PatientContacts';
import { PatientCover } from './PatientCover';
import { PatientIdentityCard } from './PatientIdentityCard';
import { PatientPrescriptions } from './PatientPrescriptions';
import { PatientShortcuts } from './PatientShortcuts';
import { PatientWarnings } from './PatientWarnings';

export function PatientOverview({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation('patients');
  const isDeleted = patient.deletedAt !== null;
  return (
    <>
      <PatientIdentityCard patient={patient} />
      {isDeleted ? (
        <Notice tone="info" message={t('detail.deleted')} />
      ) : (
        <>
          <PatientNotices patient={patient} />
          <PatientWarnings patient={patient} />
          <PatientShortcuts patientId={patient.id} />
        </>
      )}
      <PatientPrescriptions patient={patient} />
      <PatientCover patient={patient} />
      <PatientContacts patient={patient} />
      <ExportRecordButton patientId={patient.id} />
      {!isDeleted && <DeletePatientButton patient={patient} />}
    </>
  );
}
