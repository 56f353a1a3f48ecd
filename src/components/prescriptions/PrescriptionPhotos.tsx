import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { savePrescriptionEdits } from '../../actions/prescriptions/savePrescriptionEdits';
import type { Prescription } from '../../api/schema';
import { hasRefusedPhoto } from '../../database/repositories/photos';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../Notice';
import { PhotoField } from '../photos/PhotoField';
import { Section } from '../Section';

/** The pages of a saved prescription. A page added or deleted here is saved at once. */
export function PrescriptionPhotos({
  prescription,
}: {
  prescription: Prescription;
}): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { runAction } = useRuntime();
  const { data: isRefused } = useQuery(hasRefusedPhoto, prescription.id);
  const savePhotos = useTask((photoIds: string[]) =>
    runAction(savePrescriptionEdits, prescription, { photoIds }),
  );
  return (
    <Section title={t('sections.photos')}>
      <PhotoField
        prescriptionId={prescription.id}
        photoIds={prescription.photoIds}
        onChange={savePhotos.run}
      />
      {isRefused && <Notice tone="advisory" message={t('photos.refused')} />}
    </Section>
  );
}
