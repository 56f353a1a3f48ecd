import Calculator from 'lucide-react-native/icons/calculator';
import Route from 'lucide-react-native/icons/route';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setServiceActive } from '../../actions/optionalServices/setServiceActive';
import type { OptionalService } from '../../api/schema';
import { useActiveServices } from '../../hooks/useActiveServices';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ToggleField } from '../form/ToggleField';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';

function ServiceToggle({
  service,
  glyph,
}: {
  service: OptionalService;
  glyph: Glyph;
}): ReactElement {
  const { t } = useTranslation('cardReader');
  const { runAction } = useRuntime();
  const isActive = useActiveServices().includes(service);
  const setActive = useTask((active: boolean) =>
    runAction(setServiceActive, service, active),
  );
  return (
    <Row>
      <IconCircle glyph={glyph} />
      <Column fill>
        <ToggleField
          label={t(`services.${service}.name`)}
          hint={t(`services.${service}.description`)}
          value={isActive}
          onChange={setActive.run}
        />
      </Column>
    </Row>
  );
}

/** A card with one switch per optional service. Each change is saved at once. */
export function ServiceToggles(): ReactElement {
  return (
    <Card>
      <ServiceToggle service="tour_optimizer" glyph={Route} />
      <Divider />
      <ServiceToggle service="accounting" glyph={Calculator} />
      <Divider />
      <ServiceToggle service="teleconsultation" glyph={Video} />
    </Card>
  );
}
