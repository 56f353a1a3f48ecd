import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../actions/Action';
import { useEntryAction } from '../../hooks/useEntryAction';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../form/TextField';

// Saving at each pause, not at each key, keeps the outbox short.
const SAVE_DELAY_MS = 400;

export interface NoteProps {
  title: string;
  hint?: string;
  maxLength: number;
  note: string | null;
  /** A blank note is saved as null. */
  saveAction: Action<[recordId: string, note: string | null], void>;
  recordId: string;
}

/** Saves the note while it is typed, and when the sheet closes. */
export function NoteSheet({
  title,
  hint,
  maxLength,
  note,
  saveAction,
  recordId,
  onClose,
}: NoteProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const saveNote = useEntryAction(saveAction);
  const [text, setText] = useState(note ?? '');
  const typedNote = text.trim() || null;

  useEffect(() => {
    const timer = setTimeout(
      () => saveNote(recordId, typedNote),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [saveNote, recordId, typedNote]);

  function saveAndClose(): void {
    saveNote(recordId, typedNote);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={saveAndClose}
      footer={
        <Button label={t('common:actions.save')} onPress={saveAndClose} />
      }
    >
      <TextField
        label={t('notes.field')}
        hint={hint}
        value={text}
        onChange={setText}
        maxLength={maxLength}
        multiline
        autoFocus
      />
    </BottomSheet>
  );
}
