import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { MAX_HEADER_FONT_SCALE } from '../HeaderFrame';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Typography } from '../Typography';

/** Always one line, so that the round does not move under the nurse's thumb when the status changes. */
export function SyncStatusLine(): ReactElement {
  const { t } = useTranslation('sync');
  const { status, title, glyph, tone, pendingCount } = useSyncSummary();
  // Success is the usual state, and must not draw the eye.
  const color = tone === 'success' ? 'secondaryText' : tone;
  return (
    <Row gap="tiny">
      <Icon glyph={glyph} color={tone} size={16} />
      <Typography
        variant="secondary"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {status === 'offline' && pendingCount > 0
          ? t('titleWithPending', { title, pendingCount })
          : title}
      </Typography>
    </Row>
  );
}
