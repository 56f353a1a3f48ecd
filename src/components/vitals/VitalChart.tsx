import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import type { VitalSign } from '../../api/schema';
import { countMinutesBetween } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { toPoints } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

const HEIGHT = toPoints(96);
/** Half a line of text, so that the axis labels are centred on the grid lines. */
const INSET = toPoints(9);

/** The axis ends on multiples of these, so that a small variation does not fill the chart. */
const AXIS_STEPS: Record<VitalSign['type'], number> = {
  bp_sys: 20,
  bp_dia: 20,
  pulse: 20,
  temp: 1,
  glucose: 0.5,
  spo2: 10,
};

function listAxisBounds({ type, value }: VitalSign): number[] {
  const step = AXIS_STEPS[type];
  return [Math.floor(value / step) * step, Math.ceil(value / step) * step];
}

/** Maps offset, from 0 to span, onto a length. An empty span maps to the middle. */
function scaleOffset(offset: number, span: number, length: number): number {
  return INSET + (span === 0 ? 0.5 : offset / span) * (length - 2 * INSET);
}

/** Draws each series, oldest reading first, as a line over time. */
export function VitalChart({
  series,
}: {
  series: VitalSign[][];
}): ReactElement {
  const colors = useColors();
  const { formatNumber, formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const bounds = series.flat().flatMap(listAxisBounds);
  const times = series
    .flat()
    .map(sign => sign.measuredAt)
    .sort();
  const [min, max] = [Math.min(...bounds), Math.max(...bounds)];
  const [start = '', end = ''] = [times[0], times[times.length - 1]];

  const getX = (sign: VitalSign): number =>
    scaleOffset(
      countMinutesBetween(start, sign.measuredAt),
      countMinutesBetween(start, end),
      width,
    );
  const getY = (sign: VitalSign): number =>
    scaleOffset(max - sign.value, max - min, HEIGHT);

  return (
    <Row align="flex-start" gap="small" aria-hidden>
      <Column
        align="flex-end"
        justify={min === max ? 'center' : 'space-between'}
        style={styles.plot}
      >
        <Typography variant="secondary">{formatNumber(max)}</Typography>
        {min !== max && (
          <Typography variant="secondary">{formatNumber(min)}</Typography>
        )}
      </Column>
      <Column fill gap="none">
        <View
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {[INSET, HEIGHT / 2, HEIGHT - INSET].map(y => (
              <Line
                key={y}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors.fieldBorder}
                strokeDasharray="3 4"
              />
            ))}
            {series.map((signs, index) => (
              <G
                key={index}
                stroke={index === 0 ? colors.primary : colors.info}
                strokeWidth={2}
              >
                <Polyline
                  points={signs
                    .map(sign => `${getX(sign)},${getY(sign)}`)
                    .join(' ')}
                  fill="none"
                  strokeLinejoin="round"
                />
                {signs.map(sign => (
                  <Circle
                    key={sign.id}
                    cx={getX(sign)}
                    cy={getY(sign)}
                    r={2.5}
                    fill={colors.card}
                  />
                ))}
              </G>
            ))}
          </Svg>
        </View>
        <Row justify="space-between">
          <Typography variant="secondary">{formatDate(start)}</Typography>
          <Typography variant="secondary">{formatDate(end)}</Typography>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
