import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invoice } from '../../api/schema';
import { buildTimeline } from '../../domain/claims/timeline';
import type { TimelineEntry, TimelineStep } from '../../domain/claims/timeline';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { STATUS_STYLES } from './InvoiceStatusBadge';

const STEP_STYLES: Record<TimelineStep, { tone: Tone; glyph: Glyph }> = {
  ...STATUS_STYLES,
  created: STATUS_STYLES.draft,
  resent: STATUS_STYLES.sent,
  withdrawn: { tone: 'primary', glyph: Undo },
  recovered: { tone: 'advisory', glyph: Undo },
};

function TimelineRow({
  entry,
  isLast,
}: {
  entry: TimelineEntry;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { formatMoney, formatDate, formatDateTime } = useFormatters();
  const styles = useStyles();
  const time = entry.paidOn
    ? t('timeline.transferDate', { date: formatDate(entry.paidOn) })
    : formatDateTime(entry.occurredAt);
  const payerNames = entry.payers.map(payer => t(`common:payers.${payer}`));
  return (
    <Row align="stretch" accessible>
      <Column gap="none" align="center">
        <IconCircle {...STEP_STYLES[entry.step]} size={32} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="none" fill style={!isLast && styles.spaced}>
        <Typography variant="bodyStrong">
          {t(`timeline.steps.${entry.step}`, {
            code: entry.rejectCode,
            amount: formatMoney(Math.abs(entry.amountCents ?? 0)),
          })}
        </Typography>
        <Typography variant="secondary">
          {[time, ...payerNames].join(' · ')}
        </Typography>
      </Column>
    </Row>
  );
}

export function ClaimTimeline({ invoice }: { invoice: Invoice }): ReactElement {
  const entries = buildTimeline(invoice);
  return (
    <Card gap="none">
      {entries.map((entry, index) => (
        <TimelineRow
          key={entry.id}
          entry={entry}
          isLast={index === entries.length - 1}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    connector: { flex: 1, width: 2, backgroundColor: colors.fieldBorder },
    spaced: { paddingBottom: spacing.large },
  }),
);
