import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../api/schema';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { IconCircle } from '../IconCircle';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';
import { Notice } from '../Notice';
import { VisitVitals } from '../vitals/VisitVitals';
import { useTravelSummary } from './TravelField';

/** The read-only view of a visit whose invoice is no longer a draft. */
export function BilledVisitRecord({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const { getActLabel } = useActCatalogue();
  const travelSummary = useTravelSummary(visit.travel);
  return (
    <>
      <Notice tone="primary" glyph={Lock} message={t('frozen')} />
      <MenuSection title={t('acts.performed')}>
        {visit.performedActs.map(({ actCode }, index) => (
          <ListRow
            key={index}
            title={getActLabel(actCode)}
            leading={<IconCircle glyph={Check} tone="success" />}
          />
        ))}
        {visit.givenTreatments.map(({ treatmentId, drug, dose }) => (
          <ListRow
            key={treatmentId}
            title={drug}
            subtitle={dose}
            leading={<IconCircle glyph={Pill} tone="info" />}
          />
        ))}
      </MenuSection>
      <Card>
        <DetailRow
          label={t('details.careLocation')}
          value={t(`common:careLocations.${visit.careLocation}`)}
        />
        {travelSummary !== undefined && (
          <DetailRow label={t('travel.title')} value={travelSummary} />
        )}
        {visit.isUrgent && (
          <Row>
            <Badge label={t('details.urgent')} tone="advisory" />
          </Row>
        )}
      </Card>
      <VisitVitals visit={visit} />
    </>
  );
}

export function SkippedVisitRecord({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('visit');
  const { getActLabel } = useActCatalogue();
  return (
    <>
      <Notice
        tone="primary"
        glyph={CalendarX}
        title={t('skip.done')}
        message={t(`skipReasons.${visit.skipReason ?? 'other'}`)}
      />
      <MenuSection title={t('acts.planned')}>
        {visit.plannedActs.map(({ actCode }, index) => (
          <ListRow
            key={index}
            title={getActLabel(actCode)}
            leading={<IconCircle glyph={Minus} />}
          />
        ))}
      </MenuSection>
    </>
  );
}
