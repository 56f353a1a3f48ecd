import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { shareArchive } from '../../runtime/exports/shareArchive';
import { Button } from '../Button';
import { Card } from '../Card';
import { ToggleField } from '../form/ToggleField';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

/** Leaving the screen cancels the export. */
export function ArchiveCard(): ReactElement {
  const { t } = useTranslation('dataTransfer');
  const runtime = useRuntime();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportArchive = useTask(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      await shareArchive(runtime, {
        includesPhotos,
        signal,
        onProgress: setProgress,
      });
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  });

  return (
    <Card>
      <ListRow
        title={t('archive.title')}
        subtitle={t('archive.hint')}
        leading={<IconCircle glyph={Archive} />}
      />
      <ToggleField
        label={t('archive.photos')}
        hint={t('archive.photosHint')}
        value={includesPhotos}
        onChange={setIncludesPhotos}
      />
      {exportArchive.isRunning && (
        <ProgressBar label={t('archive.progress')} value={progress} max={1} />
      )}
      <Button
        label={t('archive.action')}
        glyph={Share}
        variant="secondary"
        isCompact
        isLoading={exportArchive.isRunning}
        onPress={exportArchive.run}
      />
    </Card>
  );
}
