import KeyRound from 'lucide-react-native/icons/key-round';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { formatAddress } from '../../domain/patients/formatAddress';
import { toPhoneUrl } from '../../domain/patients/toPhoneUrl';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useRuntime';
import { showErrorToast } from '../../utils/toasts';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

/** How to reach a patient: address, access notes, call and directions. */
export function PatientAccess({
  patient,
}: {
  patient: Patient;
}): ReactElement | null {
  const { t } = useTranslation('visit');
  const { linkOpener } = useServices();
  const openLink = useOpenLink();
  const { address, coordinates, accessNotes } = patient;
  const phone = patient.phone ?? patient.contactPhone;
  const hasDestination = address !== '' || coordinates !== null;

  function openDirections(): void {
    linkOpener
      .openDirections({ address, coordinates })
      .catch(() => showErrorToast(t('contact.noMapsApp')));
  }

  if (!hasDestination && phone === null && accessNotes === null) {
    return null;
  }
  return (
    <Column gap="tiny">
      <Row gap="tiny">
        <Column fill>
          <Typography variant="label">{formatAddress(address)}</Typography>
        </Column>
        {phone !== null && (
          <IconButton
            glyph={Phone}
            color="primary"
            label={t('contact.call')}
            onPress={() => openLink(toPhoneUrl(phone))}
          />
        )}
        {hasDestination && (
          <IconButton
            glyph={Navigation}
            color="primary"
            label={t('contact.directions')}
            onPress={openDirections}
          />
        )}
      </Row>
      {accessNotes !== null && (
        <Row gap="small" align="flex-start">
          <Icon glyph={KeyRound} color="secondaryText" size={17} />
          <Typography variant="secondary">{accessNotes}</Typography>
        </Row>
      )}
    </Column>
  );
}
