import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../Layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailsProps {
  /** Null until the prescription is saved. */
  prescriptionId: string | null;
  photoIds: string[];
  /** Adds a delete button to the viewer. */
  onRemove?: (photoId: string) => void;
}

/** The pages of a prescription. A tap opens one full screen. */
export function PhotoThumbnails({
  prescriptionId,
  photoIds,
  onRemove,
}: PhotoThumbnailsProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Row wrap gap="small">
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          prescriptionId={prescriptionId}
          photoId={photoId}
          label={t('photos.view', { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && (
        <PhotoViewer
          prescriptionId={prescriptionId}
          photoIds={photoIds}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}
