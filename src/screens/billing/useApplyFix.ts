import { useNavigation } from '@react-navigation/native';
import { editBilledVisits } from '../../actions/billing/editBilledVisits';
import type { Fix } from '../../domain/checks/Finding';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';

/** Returns a function that opens the field behind a finding, or applies its suggestion. */
export function useApplyFix(patientId: string): (fix: Fix) => void {
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();

  return useTask(async (fix: Fix) => {
    switch (fix.kind) {
      case 'patient':
        return navigation.navigate('PatientForm', {
          patientId,
          focusField: fix.field,
        });
      case 'prescription':
        return navigation.navigate('PrescriptionForm', {
          patientId,
          prescriptionId: fix.prescriptionId,
          focusField: fix.field,
        });
      case 'prescription_detail':
        return navigation.navigate('PrescriptionDetail', {
          prescriptionId: fix.prescriptionId,
        });
      case 'new_prescription':
        return navigation.navigate('PrescriptionForm', {
          patientId,
          focusField: 'prescriberId',
        });
      case 'visit':
        return navigation.navigate('Visit', {
          visitId: fix.visitId,
          focusField: fix.field,
        });
      case 'other_visit':
        return navigation.push('Visit', { visitId: fix.visitId });
      case 'profile':
        return navigation.navigate('Profile');
      case 'add_travel':
        return runAction(editBilledVisits, fix.visitIds, {
          travel: fix.travel,
        });
    }
  }).run;
}
