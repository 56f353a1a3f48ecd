import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveNextVisitNote } from '../../actions/visits/visitNotes';
import type { Patient } from '../../api/schema';
import { useEntryAction } from '../../hooks/useEntryAction';
import { Notice } from '../Notice';

/** What to know before giving care: allergies, and the note left at an earlier visit. */
export function PatientNotices({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation('visit');
  const saveNote = useEntryAction(saveNextVisitNote);
  return (
    <>
      {patient.allergies !== null && (
        <Notice
          tone="blocking"
          title={t('allergies')}
          message={patient.allergies}
        />
      )}
      {patient.nextVisitNote !== null && (
        <Notice
          tone="advisory"
          glyph={StickyNote}
          title={t('notes.toRemember')}
          message={patient.nextVisitNote}
          action={{
            label: t('notes.clear'),
            onPress: () => saveNote(patient.id, null),
          }}
        />
      )}
    </>
  );
}
