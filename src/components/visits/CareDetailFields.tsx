import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareLocation } from '../../api/schema';
import type { CareDetails } from '../../domain/visits/careEntries';
import { Divider } from '../Divider';
import { ChoiceField } from '../form/ChoiceField';
import { ToggleField } from '../form/ToggleField';
import { DateTimeFields } from './DateTimeFields';
import { TravelField } from './TravelField';

const CARE_LOCATIONS: CareLocation[] = ['home', 'practice'];

interface CareDetailFieldsProps {
  details: CareDetails;
  onChange: (changes: Partial<CareDetails>) => void;
}

export function CareDetailFields({
  details,
  onChange,
}: CareDetailFieldsProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  return (
    <>
      {details.careLocation === 'home' && (
        <>
          <TravelField
            value={details.travel}
            onChange={travel => onChange({ travel })}
          />
          <Divider />
        </>
      )}
      <DateTimeFields
        value={details.performedAt}
        onChange={performedAt => onChange({ performedAt })}
      />
      <ChoiceField
        label={t('details.careLocation')}
        options={CARE_LOCATIONS.map(value => ({
          value,
          label: t(`common:careLocations.${value}`),
        }))}
        value={details.careLocation}
        onChange={careLocation => onChange({ careLocation })}
      />
      <Divider />
      <ToggleField
        label={t('details.urgent')}
        hint={t('details.urgentHint')}
        value={details.isUrgent}
        onChange={isUrgent => onChange({ isUrgent })}
      />
    </>
  );
}
