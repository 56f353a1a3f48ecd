import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveVitalSigns } from '../actions/vitals/saveVitalSigns';
import type { VitalSignType } from '../api/schema';
import { listVisitVitalSigns } from '../database/repositories/vitalSigns';
import {
  createTypedEntry,
  indexEntries,
  listEntries,
  listFlaggedEntries,
  listVitalChanges,
} from '../domain/vitals/vitalEntries';
import type { VitalEntries, VitalEntry } from '../domain/vitals/vitalEntries';
import type { VitalReading } from '../domain/vitals/vitalSigns';
import { describeError } from '../localization/describeError';
import { showErrorToast } from '../utils/toasts';
import { useFormatters } from './useFormatters';
import { useQuery } from './useQuery';
import { useRuntime } from './useRuntime';

interface VitalEntriesEditor {
  entries: VitalEntries;
  /** Not stored until they are confirmed. */
  flaggedEntries: VitalEntry[];
  enterText: (type: VitalSignType, text: string) => void;
  enterReadings: (readings: VitalReading[]) => void;
  confirmFlagged: () => void;
  discardFlagged: () => void;
}

/** The vitals fields of a visit. Each plausible value is stored as it is entered. */
export function useVitalEntries(visitId: string): VitalEntriesEditor {
  const { i18n } = useTranslation();
  const { formatNumber } = useFormatters();
  const { runAction } = useRuntime();
  const storedSigns = useQuery(listVisitVitalSigns, visitId).data ?? [];
  const [editedEntries, setEditedEntries] = useState<VitalEntries>({});
  // A dictation ends seconds after it starts, and must keep what was typed meanwhile.
  const editedEntriesRef = useRef(editedEntries);

  const storedEntries = indexEntries(
    storedSigns.map(({ type, value, source }) => ({
      type,
      value,
      source,
      text: formatNumber(value),
      review: 'confirmed',
    })),
  );
  const entries = { ...storedEntries, ...editedEntries };
  const flaggedEntries = listFlaggedEntries(entries);

  function replaceEdits(edits: VitalEntries): void {
    editedEntriesRef.current = edits;
    setEditedEntries(edits);
    runAction(
      saveVitalSigns,
      visitId,
      listVitalChanges(storedEntries, edits),
    ).catch(error => showErrorToast(describeError(i18n, error)));
  }

  function addEdits(newEntries: VitalEntry[]): void {
    replaceEdits({ ...editedEntriesRef.current, ...indexEntries(newEntries) });
  }

  return {
    entries,
    flaggedEntries,
    enterText: (type, text) => addEdits([createTypedEntry(type, text)]),
    enterReadings: readings =>
      addEdits(
        readings.map(({ type, value, isPlausible }) => ({
          type,
          value,
          text: formatNumber(value),
          source: 'voice',
          review: isPlausible ? 'unchecked' : 'flagged',
        })),
      ),
    confirmFlagged: () =>
      addEdits(
        flaggedEntries.map(entry => ({ ...entry, review: 'confirmed' })),
      ),
    discardFlagged: () =>
      replaceEdits(
        indexEntries(
          listEntries(editedEntries).filter(
            entry => !flaggedEntries.includes(entry),
          ),
        ),
      ),
  };
}
