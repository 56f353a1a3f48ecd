import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Travel, TravelZone } from '../../api/schema';
import {
  TRAVEL_ZONES,
  travelFormSchema,
} from '../../domain/visits/travelFormSchema';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormChoiceField, FormTextField } from '../form/FormFields';

interface TravelSheetProps {
  travel: Travel | null;
  /** The zone offered when travel is null. */
  defaultZone: TravelZone;
  /** Called after onClose. */
  onSave: (travel: Travel | null) => void;
  onClose: () => void;
}

export function TravelSheet({
  travel,
  defaultZone,
  onSave,
  onClose,
}: TravelSheetProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const { formatNumber } = useFormatters();

  async function closeAndSave(newTravel: Travel | null): Promise<void> {
    onClose();
    onSave(newTravel);
  }

  const { form, submit } = useValidatedForm({
    schema: travelFormSchema,
    defaultValues: {
      zone: travel?.zone ?? defaultZone,
      roundTripKm: travel?.roundTripKm ? formatNumber(travel.roundTripKm) : '',
    },
    onSubmit: closeAndSave,
  });
  const { control } = form;
  const isUrban = useWatch({ control, name: 'zone' }) === 'urban';

  return (
    <BottomSheet
      title={t('travel.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:actions.save')} onPress={submit.run} />
          {travel !== null && (
            <Button
              label={t('travel.remove')}
              variant="text"
              onPress={() => closeAndSave(null)}
            />
          )}
        </>
      }
    >
      <FormChoiceField
        control={control}
        name="zone"
        label={t('travel.zone')}
        options={TRAVEL_ZONES.map(zone => ({
          value: zone,
          label: t(`common:zones.${zone}`),
        }))}
      />
      <FormTextField
        control={control}
        name="roundTripKm"
        label={t('travel.distance')}
        hint={t(isUrban ? 'travel.urbanHint' : 'travel.distanceHint')}
        unit="km"
        inputMode="decimal"
        maxLength={6}
      />
    </BottomSheet>
  );
}
