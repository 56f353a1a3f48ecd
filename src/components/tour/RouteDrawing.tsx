import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text } from 'react-native-svg';
import type { Coordinates } from '../../api/schema';
import type { Itinerary } from '../../domain/tour/createItinerary';
import { toRadians } from '../../domain/tour/estimateTravel';
import type { Tour } from '../../domain/tour/Tour';
import { useFormatters } from '../../hooks/useFormatters';
import { getTintRole } from '../../theme/colors';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Column } from '../Layout';
import { Typography } from '../Typography';

const SIZE = 150;
const MARGIN = 14;
const STOP_RADIUS = 6.5;
const BASE_SIZE = 11;

type Project = (coordinates: Coordinates) => { x: number; y: number };

/** Fits positions in the drawing with north at the top, at one scale for both axes. */
function createProjection(positions: Coordinates[]): Project {
  const measureRange = (
    values: number[],
  ): { middle: number; span: number } => ({
    middle: (Math.max(...values) + Math.min(...values)) / 2,
    span: Math.max(...values) - Math.min(...values),
  });
  const latitudes = measureRange(positions.map(({ latitude }) => latitude));
  const longitudes = measureRange(positions.map(({ longitude }) => longitude));
  const longitudeRatio = Math.cos(toRadians(latitudes.middle));
  const span = Math.max(latitudes.span, longitudes.span * longitudeRatio);
  const scale = span === 0 ? 0 : (SIZE - 2 * MARGIN) / span;
  return ({ latitude, longitude }) => ({
    x: SIZE / 2 + (longitude - longitudes.middle) * longitudeRatio * scale,
    y: SIZE / 2 - (latitude - latitudes.middle) * scale,
  });
}

interface RouteDrawingProps {
  title: string;
  tour: Tour;
  itinerary: Itinerary;
  tone: Tone;
}

/** Straight lines between the numbered stops. The square is the home base. */
export function RouteDrawing({
  title,
  tour,
  itinerary,
  tone,
}: RouteDrawingProps): ReactElement {
  const { t } = useTranslation('tour');
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const stopPositions = itinerary.stops.map(({ stop }) =>
    stop.visits.some(visit => visit.coordinates) ? stop.coordinates : null,
  );
  const positions = [tour.origin, ...stopPositions, tour.homeBase].filter(
    position => position !== null,
  );
  const project = createProjection(positions);
  const base = tour.homeBase && project(tour.homeBase);
  const figures = t('figures', {
    km: formatNumber(itinerary.km),
    minutes: itinerary.drivingMinutes,
  });

  return (
    <Column
      fill
      gap="small"
      accessible
      role="img"
      aria-label={`${title}, ${figures}`}
      style={styles.container}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Rect
            width={SIZE}
            height={SIZE}
            rx={radii.field}
            fill={colors[getTintRole(tone)]}
          />
          <Polyline
            points={positions
              .map(project)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {stopPositions.map((position, index) => {
            const point = position && project(position);
            return (
              point && (
                <G key={index}>
                  <Circle
                    cx={point.x}
                    cy={point.y}
                    r={STOP_RADIUS}
                    fill={colors.card}
                    stroke={colors[tone]}
                  />
                  <Text
                    x={point.x}
                    y={point.y + 2.8}
                    fontSize={7.5}
                    fontFamily={textStyles.badge.fontFamily}
                    textAnchor="middle"
                    fill={colors.text}
                  >
                    {index + 1}
                  </Text>
                </G>
              )
            );
          })}
          {base && (
            <Rect
              x={base.x - BASE_SIZE / 2}
              y={base.y - BASE_SIZE / 2}
              width={BASE_SIZE}
              height={BASE_SIZE}
              rx={3}
              fill={colors.text}
              stroke={colors.card}
            />
          )}
        </Svg>
      </View>
      <Column gap="none">
        <Typography variant="bodyStrong" color={tone} align="center">
          {title}
        </Typography>
        <Typography variant="secondary" align="center">
          {figures}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 220 },
  drawing: { aspectRatio: 1 },
});
