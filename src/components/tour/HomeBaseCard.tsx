import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setHomeBase } from '../../actions/tour/tourSettings';
import type { Coordinates } from '../../api/schema';
import { formatCoordinates } from '../../domain/tour/coordinatesFormSchema';
import { useRuntime } from '../../hooks/useRuntime';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { PositionSheet } from './PositionSheet';

export function HomeBaseCard({
  homeBase,
}: {
  homeBase: Coordinates | null;
}): ReactElement {
  const { t } = useTranslation('tour');
  const { runAction } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <ListRow
        title={t('homeBase.title')}
        subtitle={
          homeBase ? formatCoordinates(homeBase) : t('homeBase.missing')
        }
        leading={
          <IconCircle glyph={House} tone={homeBase ? 'primary' : 'advisory'} />
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PositionSheet
          title={t('homeBase.title')}
          message={t('homeBase.message')}
          coordinates={homeBase}
          onSave={coordinates => runAction(setHomeBase, coordinates)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
