import Car from 'lucide-react-native/icons/car';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Travel } from '../../api/schema';
import { findProfile } from '../../database/repositories/profiles';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { TravelSheet } from './TravelSheet';

export function useTravelSummary(travel: Travel | null): string | undefined {
  const { t } = useTranslation(['visit', 'common']);
  const { formatNumber } = useFormatters();
  if (travel === null) {
    return undefined;
  }
  const zone = t(`common:zones.${travel.zone}`);
  return travel.roundTripKm === 0
    ? t('travel.flatSummary', { zone })
    : t('travel.summary', { zone, distance: formatNumber(travel.roundTripKm) });
}

interface TravelFieldProps {
  value: Travel | null;
  onChange: (travel: Travel | null) => void;
}

export function TravelField({
  value,
  onChange,
}: TravelFieldProps): ReactElement {
  const { t } = useTranslation('visit');
  const profile = useQuery(findProfile).data;
  const summary = useTravelSummary(value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t(value === null ? 'travel.add' : 'travel.title')}
        subtitle={summary}
        leading={<IconCircle glyph={Car} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && profile !== undefined && (
        <TravelSheet
          travel={value}
          defaultZone={profile?.zone ?? 'plain'}
          onSave={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
