import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceLine } from '../../api/schema';
import { sumAmountCents } from '../../domain/scoring/scoredLines';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomSheet } from '../BottomSheet';
import { DetailRow } from '../DetailRow';
import { Divider } from '../Divider';
import { Typography } from '../Typography';

const LINE_KINDS: InvoiceLine['kind'][] = ['act', 'surcharge', 'travel'];

interface EarningsSheetProps {
  lines: InvoiceLine[];
  onClose: () => void;
}

export function EarningsSheet({
  lines,
  onClose,
}: EarningsSheetProps): ReactElement {
  const { t } = useTranslation('round');
  const { formatMoney } = useFormatters();
  return (
    <BottomSheet title={t('earnings.title')} onClose={onClose}>
      {LINE_KINDS.map(kind => (
        <DetailRow
          key={kind}
          label={t(`earnings.${kind}`)}
          value={formatMoney(
            sumAmountCents(lines.filter(line => line.kind === kind)),
          )}
        />
      ))}
      <Divider />
      <DetailRow
        isEmphasized
        label={t('earnings.total')}
        value={formatMoney(sumAmountCents(lines))}
      />
      <Typography variant="secondary">{t('earnings.hint')}</Typography>
    </BottomSheet>
  );
}
