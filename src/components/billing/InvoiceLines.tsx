import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InvoiceLine } from '../../api/schema';
import { getDatePart } from '../../domain/dates';
import { groupBy } from '../../domain/groupBy';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { useLineText } from './useLineText';
import type { LineText } from './useLineText';

interface InvoiceLineRowProps {
  text: LineText;
  amountCents: number;
}

export function InvoiceLineRow({
  text,
  amountCents,
}: InvoiceLineRowProps): ReactElement {
  const { formatMoney } = useFormatters();
  const color = amountCents === 0 ? 'secondaryText' : 'text';
  return (
    <Column accessible gap="none">
      <Row align="flex-start" justify="space-between">
        <Typography variant="bodyStrong" color={color}>
          {text.label}
        </Typography>
        <Typography variant="bodyStrong" color={color} style={styles.amount}>
          {formatMoney(amountCents)}
        </Typography>
      </Row>
      <Typography variant="label" color="primary">
        {text.formula}
      </Typography>
      <Typography variant="secondary">{text.explanation}</Typography>
    </Column>
  );
}

/** An invoice's lines, for a Card. With several visits, each has its date above its lines. */
export function InvoiceLines({
  lines,
}: {
  lines: InvoiceLine[];
}): ReactElement {
  const { formatDateTime } = useFormatters();
  const getLineText = useLineText(
    lines[0] && getDatePart(lines[0].performedAt),
  );
  const linesByTime = groupBy(lines, line => line.performedAt);
  return (
    <Column gap="large">
      {[...linesByTime].map(([performedAt, visitLines]) => (
        <Column key={performedAt}>
          {linesByTime.size > 1 && (
            <Typography variant="label" color="secondaryText">
              {formatDateTime(performedAt)}
            </Typography>
          )}
          {visitLines.map((line, index) => (
            <InvoiceLineRow
              key={index}
              text={getLineText(line)}
              amountCents={line.amountCents}
            />
          ))}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
