import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TourProposal } from '../../domain/tour/proposeTour';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Layout';
import { Section } from '../Section';
import { RouteDrawing } from './RouteDrawing';
import { TourVisitRow } from './TourVisitRow';

interface TourSectionProps {
  proposal: TourProposal;
  onOpenVisit: (visitId: string) => void;
}

/** The morning's or the evening's routes, then its visits in the proposed order. */
export function TourSection({
  proposal: { tour, current, proposed, moves },
  onOpenVisit,
}: TourSectionProps): ReactElement {
  const { t } = useTranslation(['tour', 'round']);
  const hasPositions = tour.stops.some(stop => stop.coordinates !== null);
  return (
    <Section title={t(`round:periods.${tour.period}`)}>
      {hasPositions && (
        <Card>
          <Row align="flex-start" justify="center">
            <RouteDrawing
              title={t('current')}
              tour={tour}
              itinerary={current}
              tone="primary"
            />
            {moves.length > 0 && (
              <RouteDrawing
                title={t('proposed')}
                tour={tour}
                itinerary={proposed}
                tone="success"
              />
            )}
          </Row>
        </Card>
      )}
      <Card gap="small">
        {proposed.stops.map((itineraryStop, index) => (
          <Fragment key={itineraryStop.stop.id}>
            {index > 0 && <Divider />}
            {itineraryStop.stop.visits.map(visit => (
              <TourVisitRow
                key={visit.id}
                stopNumber={index + 1}
                itineraryStop={itineraryStop}
                visit={visit}
                onPress={() => onOpenVisit(visit.id)}
              />
            ))}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
