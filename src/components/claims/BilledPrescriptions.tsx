import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClaimDetail } from '../../database/repositories/claimDetail';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';
import { Section } from '../Section';

/** The prescriptions as they were billed, with their current photos. */
export function BilledPrescriptions({
  claim,
  prescriptions,
  canOpenPatient,
}: ClaimDetail): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useFormatters();
  return (
    <Section
      title={t('detail.prescriptions', { count: claim.prescriptions.length })}
    >
      {claim.prescriptions.map(
        ({ id, prescriberId, prescriberName, issuedOn }) => {
          const stored = prescriptions.find(
            prescription => prescription.id === id,
          );
          const openPrescription = (): void =>
            navigation.navigate('PrescriptionDetail', { prescriptionId: id });
          return (
            <Card key={id}>
              <ListRow
                leading={<IconCircle glyph={FileText} />}
                title={t('detail.prescribedOn', { date: formatDate(issuedOn) })}
                subtitle={[prescriberName, prescriberId]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={
                  stored && canOpenPatient ? openPrescription : undefined
                }
              />
              {stored && stored.photoIds.length > 0 && (
                <PhotoThumbnails
                  prescriptionId={id}
                  photoIds={stored.photoIds}
                />
              )}
            </Card>
          );
        },
      )}
    </Section>
  );
}
