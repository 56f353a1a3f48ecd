import type { Patient } from '../../api/schema';
import type { AttentionItem } from '../../database/repositories/attentionItems';
import type { RootNavigation } from '../../navigation/types';

/** Returns the function that opens the item's record, or null when no screen shows it. */
export function findRecordOpener(
  navigation: RootNavigation,
  { kind, entity, recordId, field, isOnPhone, patient }: AttentionItem,
): (() => void) | null {
  if (!isOnPhone || kind === 'dependent') {
    return null;
  }
  switch (entity) {
    case 'patient':
      return () =>
        navigation.navigate('PatientForm', {
          patientId: recordId,
          focusField: field as keyof Patient,
        });
    case 'prescription':
      return (
        patient &&
        (() =>
          navigation.navigate('PrescriptionForm', {
            patientId: patient.id,
            prescriptionId: recordId,
          }))
      );
    case 'visit':
      return () => navigation.navigate('Visit', { visitId: recordId });
    case 'invoice':
      return () => navigation.navigate('ClaimDetail', { invoiceId: recordId });
    case 'reminder':
      return () => navigation.navigate('Reminders');
    default:
      return null;
  }
}
