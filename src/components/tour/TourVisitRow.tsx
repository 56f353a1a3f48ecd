import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pin from 'lucide-react-native/icons/pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getVisitMinute } from '../../domain/tour/createItinerary';
import type { ItineraryStop } from '../../domain/tour/createItinerary';
import { formatMinuteOfDay } from '../../domain/tour/minutes';
import type { TourVisit } from '../../domain/tour/Tour';
import { toPoints } from '../../theme/metrics';
import { formatFullName } from '../../utils/names';
import { Badge } from '../Badge';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const FIXED_GLYPHS = {
  pin: Pin,
  teleconsultation: Video,
  unknown_position: MapPinOff,
};

interface TourVisitRowProps {
  stopNumber: number;
  itineraryStop: ItineraryStop;
  visit: TourVisit;
  onPress: () => void;
}

export function TourVisitRow({
  stopNumber,
  itineraryStop,
  visit,
  onPress,
}: TourVisitRowProps): ReactElement {
  const { t } = useTranslation('tour');
  const { stop, lateMinutes } = itineraryStop;
  const { fixedBy, plannedMinute } = visit;
  const formatVisitTime = (minute: number): string =>
    formatMinuteOfDay(getVisitMinute({ stop, minute }, visit));
  const isMoved = itineraryStop.minute !== stop.plannedMinute;
  return (
    <Touchable onPress={onPress}>
      <Row align="flex-start">
        <Column gap="none" style={styles.times}>
          <Typography variant="bodyStrong">
            {formatVisitTime(itineraryStop.minute)}
          </Typography>
          {isMoved && (
            <Typography
              variant="secondary"
              aria-label={t('visit.previousTime', {
                time: formatMinuteOfDay(plannedMinute),
              })}
              style={styles.previousTime}
            >
              {formatMinuteOfDay(plannedMinute)}
            </Typography>
          )}
        </Column>
        <Column gap="none" align="flex-start" fill>
          <Typography variant="bodyStrong">
            {formatFullName(visit.patient)}
          </Typography>
          {fixedBy === null && (
            <Typography variant="secondary">
              {t('visit.window', {
                kind: t(`kinds.${visit.kind}`),
                start: formatVisitTime(stop.window.start),
                end: formatVisitTime(stop.window.end),
              })}
            </Typography>
          )}
          <Row wrap gap="tiny">
            {fixedBy !== null && (
              <Badge
                label={t(`visit.fixedBy.${fixedBy}`)}
                glyph={FIXED_GLYPHS[fixedBy]}
              />
            )}
            {lateMinutes > 0 && (
              <Badge
                label={t('visit.late', { minutes: lateMinutes })}
                tone="advisory"
                glyph={ClockAlert}
              />
            )}
          </Row>
        </Column>
        <Badge label={String(stopNumber)} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: toPoints(48) },
  previousTime: { textDecorationLine: 'line-through' },
});
