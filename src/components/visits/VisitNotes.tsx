import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  saveNextVisitNote,
  saveVisitNote,
} from '../../actions/visits/visitNotes';
import type { RoundEntry } from '../../database/repositories/round';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';
import { NoteSheet } from './NoteSheet';
import type { NoteProps } from './NoteSheet';

// The limits of Visit.note and Patient.nextVisitNote in the API schema.
const MAX_VISIT_NOTE_LENGTH = 2000;
const MAX_NEXT_VISIT_NOTE_LENGTH = 1000;

interface NoteRowProps extends NoteProps {
  glyph: Glyph;
  isReadOnly?: boolean;
}

function NoteRow({
  glyph,
  isReadOnly,
  ...noteProps
}: NoteRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={noteProps.title}
        subtitle={noteProps.note ?? undefined}
        leading={<IconCircle glyph={glyph} />}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && <NoteSheet {...noteProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface VisitNotesProps {
  entry: RoundEntry;
  /** The note for the next visit belongs to the patient, so it stays editable. */
  isVisitReadOnly: boolean;
}

export function VisitNotes({
  entry: { visit, patient },
  isVisitReadOnly,
}: VisitNotesProps): ReactElement {
  const { t } = useTranslation('visit');
  return (
    <MenuSection title={t('notes.title')}>
      {(!isVisitReadOnly || visit.note !== null) && (
        <NoteRow
          glyph={NotebookPen}
          title={t('notes.visit')}
          maxLength={MAX_VISIT_NOTE_LENGTH}
          note={visit.note}
          saveAction={saveVisitNote}
          recordId={visit.id}
          isReadOnly={isVisitReadOnly}
        />
      )}
      <NoteRow
        glyph={StickyNote}
        title={t('notes.nextVisit')}
        hint={t('notes.nextVisitHint')}
        maxLength={MAX_NEXT_VISIT_NOTE_LENGTH}
        note={patient.nextVisitNote}
        saveAction={saveNextVisitNote}
        recordId={patient.id}
      />
    </MenuSection>
  );
}
