import { useEffect, useState } from 'react';
import { listKnownPatients } from '../../database/repositories/patientList';
import { listMissingFields } from '../../domain/patientCsv/matchColumns';
import { previewImport } from '../../domain/patientCsv/previewImport';
import type { PreviewRow } from '../../domain/patientCsv/previewImport';
import type { ImportFile } from '../../domain/patientCsv/readImportFile';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';

interface PreviewState {
  /** Empty until every row is checked, and while a required column is missing. */
  rows: PreviewRow[];
  /** Null unless the rows are being checked. */
  checkedCount: number | null;
  error: unknown;
}

const IDLE_STATE: PreviewState = { rows: [], checkedCount: null, error: null };

/** Checks the rows of file in the background. It never returns the rows of an earlier file or mapping. */
export function usePreviewRows(file: ImportFile): PreviewState {
  const { database, i18n } = useRuntime();
  const today = useToday();
  const [result, setResult] = useState({ file, state: IDLE_STATE });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function publishState(changes: Partial<PreviewState>): void {
      if (!signal.aborted) {
        setResult({ file, state: { ...IDLE_STATE, ...changes } });
      }
    }

    async function checkRows(): Promise<void> {
      publishState({ checkedCount: 0 });
      const rows = await previewImport(file.rows, file.mapping, {
        i18n,
        today,
        knownPatients: await listKnownPatients(database.reader),
        signal,
        onProgress: checkedCount => publishState({ checkedCount }),
      });
      publishState({ rows });
    }

    if (listMissingFields(file.mapping).length === 0) {
      checkRows().catch(error => publishState({ error }));
    }
    return () => controller.abort();
  }, [database, file, i18n, today]);

  return result.file === file ? result.state : IDLE_STATE;
}
