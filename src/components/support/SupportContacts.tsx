import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSupportContacts } from '../../database/repositories/supportTickets';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useQuery } from '../../hooks/useQuery';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';

/** The contacts configured on the server. One that is not configured has no button. */
export function SupportContacts(): ReactElement | null {
  const { t } = useTranslation('support');
  const openLink = useOpenLink();
  const contacts = useQuery(findSupportContacts).data;
  if (!contacts) {
    return null;
  }
  const { phone, email, socialLinks } = contacts;
  return (
    <Column gap="tiny">
      <Row align="stretch">
        {phone !== null && (
          <Button
            label={t('contacts.call')}
            glyph={Phone}
            variant="secondary"
            fill
            onPress={() => openLink(`tel:${phone}`)}
          />
        )}
        {email !== null && (
          <Button
            label={t('contacts.mail')}
            glyph={Mail}
            variant="secondary"
            fill
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
      </Row>
      <Row wrap gap="small" justify="center">
        {socialLinks.map(({ name, url }) => (
          <Chip
            key={url}
            label={name}
            glyph={ExternalLink}
            onPress={() => openLink(url)}
          />
        ))}
      </Row>
    </Column>
  );
}
