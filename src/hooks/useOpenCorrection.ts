import { useNavigation } from '@react-navigation/native';
import type { CorrectionTarget } from '../domain/claims/dataAtFault';
import type { RootNavigation } from '../navigation/types';

/** Returns a function that opens the form holding the data at fault, on that field. */
export function useOpenCorrection(
  patientId: string,
): (target: CorrectionTarget) => void {
  const navigation = useNavigation<RootNavigation>();
  return function openCorrection(target) {
    if (target.record === 'patient') {
      navigation.navigate('PatientForm', {
        patientId,
        focusField: target.field,
      });
    } else if (target.record === 'prescription') {
      navigation.navigate('PrescriptionForm', {
        patientId,
        prescriptionId: target.prescriptionId,
        focusField: target.field,
      });
    } else {
      navigation.navigate('Profile');
    }
  };
}
