import type { RootNavigation } from '../../navigation/types';

/** kind is a plain string, because it also comes back from a notification of an older version. */
export function openReminderSubject(
  navigation: Pick<RootNavigation, 'navigate'>,
  kind: string | undefined,
  subjectId: string | null,
): void {
  if (kind === 'teleconsultation' && subjectId !== null) {
    navigation.navigate('Teleconsultation', { teleconsultationId: subjectId });
  } else if (kind === 'late_visit' && subjectId !== null) {
    navigation.navigate('Visit', { visitId: subjectId });
  } else if (kind === 'prescription_ending' && subjectId !== null) {
    navigation.navigate('PrescriptionDetail', { prescriptionId: subjectId });
  } else if (kind === 'invoice_rejected' && subjectId !== null) {
    navigation.navigate('ClaimDetail', { invoiceId: subjectId });
  } else if (kind === 'webinar' && subjectId !== null) {
    navigation.navigate('ContentViewer', { contentId: subjectId });
  } else {
    navigation.navigate('Reminders');
  }
}
