import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { listHouseholdMembers } from '../../database/repositories/patients';
import { toPhoneUrl } from '../../domain/patients/toPhoneUrl';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';

export function PatientContacts({
  patient,
}: {
  patient: Patient;
}): ReactElement | null {
  const { t } = useTranslation('patients');
  const navigation = useNavigation<RootNavigation>();
  const openLink = useOpenLink();
  const { phone, contactName, contactPhone, householdId } = patient;
  const { data: members = [] } = useQuery(listHouseholdMembers, householdId);
  const housemates = members.filter(({ id }) => id !== patient.id);
  const contact = [contactName, contactPhone].filter(Boolean).join('\n');
  if (phone === null && contact === '' && housemates.length === 0) {
    return null;
  }

  return (
    <MenuSection title={t('sections.contact')}>
      {phone !== null && (
        <ListRow
          title={phone}
          subtitle={t('fields.phone')}
          leading={<IconCircle glyph={Phone} />}
          onPress={() => openLink(toPhoneUrl(phone))}
        />
      )}
      {contact !== '' && (
        <ListRow
          title={contact}
          subtitle={t('fields.contactName')}
          leading={<IconCircle glyph={UserRound} />}
          onPress={
            contactPhone === null
              ? undefined
              : () => openLink(toPhoneUrl(contactPhone))
          }
        />
      )}
      {housemates.map(housemate => (
        <ListRow
          key={housemate.id}
          title={formatFullName(housemate)}
          subtitle={t('household.title')}
          leading={<IconCircle glyph={House} />}
          onPress={() =>
            navigation.push('PatientDetail', { patientId: housemate.id })
          }
        />
      ))}
    </MenuSection>
  );
}
