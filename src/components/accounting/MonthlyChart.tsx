import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountingSummary } from '../../database/repositories/accountingSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { toPoints } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

const PLOT_HEIGHT = toPoints(120);
const SERIES = ['billedCents', 'receivedCents'] as const;

/** Two bars per month: what was billed and what was received. */
export function MonthlyChart({
  summary,
}: {
  summary: AccountingSummary;
}): ReactElement {
  const { t } = useTranslation('accounting');
  const { formatMoney, formatDateAs } = useFormatters();
  const styles = useStyles();
  const maxCents = Math.max(
    0,
    ...summary.months.flatMap(totals => SERIES.map(series => totals[series])),
  );
  const getBarHeight = (cents: number): number =>
    cents > 0 ? Math.ceil((PLOT_HEIGHT * cents) / maxCents) : 0;

  return (
    <Card>
      <Row wrap>
        {SERIES.map(series => (
          <Column key={series} gap="none" accessible style={styles.legend}>
            <Row gap="small">
              <View style={[styles.swatch, styles[series]]} />
              <Typography variant="secondary">
                {t(`chart.${series}`)}
              </Typography>
            </Row>
            <Typography variant="cardTitle">
              {formatMoney(summary[series])}
            </Typography>
          </Column>
        ))}
      </Row>
      <Column gap="tiny">
        <Typography
          variant="secondary"
          align="right"
          aria-hidden={maxCents > 0}
        >
          {maxCents > 0 ? formatMoney(maxCents) : t('chart.empty')}
        </Typography>
        <Row gap="none">
          {summary.months.map(totals => (
            <Column
              key={totals.month}
              gap="tiny"
              fill
              accessible
              aria-label={t('chart.month', {
                month: formatDateAs(totals.month, 'LLLL'),
                billed: formatMoney(totals.billedCents),
                received: formatMoney(totals.receivedCents),
              })}
            >
              <View style={styles.plot}>
                {SERIES.map(series => (
                  <View
                    key={series}
                    style={[
                      styles.bar,
                      styles[series],
                      { height: getBarHeight(totals[series]) },
                    ]}
                  />
                ))}
              </View>
              <Typography
                variant="secondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatDateAs(totals.month, 'LLLLL')}
              </Typography>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    legend: { flexGrow: 1 },
    swatch: { width: 10, height: 10, borderRadius: 3 },
    plot: {
      height: PLOT_HEIGHT + 2,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      gap: 1,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.fieldBorder,
    },
    bar: { width: '34%', borderTopLeftRadius: 3, borderTopRightRadius: 3 },
    billedCents: { backgroundColor: colors.primary },
    receivedCents: { backgroundColor: colors.successDot },
  }),
);
