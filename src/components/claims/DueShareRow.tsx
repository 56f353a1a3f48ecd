import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceRejection } from '../../api/schema';
import type { DueReason, DueShare } from '../../domain/claims/dueShares';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { describeRejection } from './describeRejection';

export const DUE_REASON_TONES: Record<DueReason, Tone> = {
  rejected: 'blocking',
  recovered: 'advisory',
  short: 'advisory',
  overdue: 'advisory',
  awaited: 'primary',
};

interface DueShareRowProps {
  share: DueShare;
  rejection: InvoiceRejection | undefined;
}

export function DueShareRow({
  share,
  rejection,
}: DueShareRowProps): ReactElement {
  const { t } = useTranslation('claims');
  const { t: translateCommon } = useTranslation();
  const { formatMoney } = useFormatters();
  const tone = DUE_REASON_TONES[share.reason];
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Column fill>
          <Typography variant="label">
            {translateCommon(`payers.${share.payer}`)}
          </Typography>
        </Column>
        <Typography variant="label" color={tone}>
          {t('shares.due', { amount: formatMoney(share.outstandingCents) })}
        </Typography>
      </Row>
      <Typography variant="secondary" color={tone} numberOfLines={2}>
        {rejection && share.reason === 'rejected'
          ? `${rejection.rejectCode} · ${describeRejection(t, rejection).meaning}`
          : t(`shares.reasons.${share.reason}`)}
      </Typography>
    </Column>
  );
}
