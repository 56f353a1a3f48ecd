import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

/** Hidden at zero. */
export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation('support');
  return count === 0 ? null : (
    <Badge label={t('tickets.unread', { count })} tone="blocking" />
  );
}
