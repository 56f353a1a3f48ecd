import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { findDuplicatePatient } from '../../database/repositories/patients';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Notice } from '../Notice';

/** What to fix in a patient's record. */
export function PatientWarnings({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation('patients');
  const navigation = useNavigation<RootNavigation>();
  const { data: duplicate } = useQuery(findDuplicatePatient, patient);
  return (
    <>
      {duplicate && (
        <Notice
          tone="advisory"
          message={t('duplicate.message', { name: formatFullName(duplicate) })}
          action={{
            label: t('duplicate.open'),
            onPress: () =>
              navigation.push('PatientDetail', { patientId: duplicate.id }),
          }}
        />
      )}
      {patient.fundCode === null && (
        <Notice
          tone="advisory"
          message={t('detail.fundCodeMissing')}
          action={{
            label: t('detail.addFundCode'),
            onPress: () =>
              navigation.navigate('PatientForm', {
                patientId: patient.id,
                focusField: 'fundCode',
              }),
          }}
        />
      )}
    </>
  );
}
