import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_COUNT } from '../../domain/prescriptions/prescriptionFormSchema';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { CaptureResult, PhotoSource } from '../../services/Camera';
import { storeCapturedPhoto } from '../../sync/photoFiles';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { PhotoThumbnails } from './PhotoThumbnails';

interface PhotoFieldProps {
  /** Set for a saved prescription, whose photos may have to be downloaded. */
  prescriptionId?: string;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
}

export function PhotoField({
  prescriptionId,
  photoIds,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const runtime = useRuntime();
  const { camera, linkOpener } = runtime.services;
  const [outcome, setOutcome] = useState<CaptureResult['outcome'] | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;

  const openSettings = useTask(() => linkOpener.openAppSettings());
  const addPhotos = useTask(async (source: PhotoSource) => {
    const result = await camera.capturePhotos(source, remainingCount);
    setOutcome(result.outcome);
    if (result.outcome === 'captured') {
      const addedIds = await Promise.all(
        // Android's library ignores the selection limit before version 13.
        result.temporaryUris
          .slice(0, remainingCount)
          .map(uri => storeCapturedPhoto(runtime, uri)),
      );
      onChange([...photoIds, ...addedIds]);
    }
  });

  return (
    <Column>
      {photoIds.length > 0 && (
        <PhotoThumbnails
          prescriptionId={prescriptionId ?? null}
          photoIds={photoIds}
          onRemove={removedId =>
            onChange(photoIds.filter(id => id !== removedId))
          }
        />
      )}
      {remainingCount <= 0 ? (
        <Typography variant="secondary">
          {t('photos.limit', { limit: MAX_PHOTO_COUNT })}
        </Typography>
      ) : (
        <Row gap="small">
          <Button
            label={t(photoIds.length === 0 ? 'photos.take' : 'photos.addPage')}
            glyph={Camera}
            variant="secondary"
            isCompact
            fill
            isLoading={addPhotos.isRunning}
            onPress={() => addPhotos.run('camera')}
          />
          <IconButton
            glyph={Images}
            color="primary"
            label={t('photos.pick')}
            onPress={() => addPhotos.run('library')}
          />
        </Row>
      )}
      {outcome === 'permission_denied' && (
        <Notice
          tone="advisory"
          message={t('photos.permissionDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: openSettings.run,
          }}
        />
      )}
      {outcome === 'unavailable' && (
        <Notice tone="advisory" message={t('photos.cameraUnavailable')} />
      )}
    </Column>
  );
}
