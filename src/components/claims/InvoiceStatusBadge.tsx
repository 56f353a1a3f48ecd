import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../api/schema';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';
import type { Glyph } from '../Icon';

export const STATUS_STYLES: Record<
  InvoiceStatus,
  { tone: Tone; glyph: Glyph }
> = {
  draft: { tone: 'primary', glyph: PencilLine },
  queued: { tone: 'advisory', glyph: Clock },
  sent: { tone: 'info', glyph: Send },
  acknowledged: { tone: 'info', glyph: CheckCheck },
  rejected: { tone: 'blocking', glyph: OctagonAlert },
  paid: { tone: 'success', glyph: BadgeEuro },
};

export function InvoiceStatusBadge({
  status,
}: {
  status: InvoiceStatus;
}): ReactElement {
  const { t } = useTranslation('claims');
  return <Badge label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
