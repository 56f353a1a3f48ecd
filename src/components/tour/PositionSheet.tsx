import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../api/schema';
import {
  coordinatesFormSchema,
  formatCoordinates,
} from '../../domain/tour/coordinatesFormSchema';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormTextField } from '../form/FormFields';
import { Notice } from '../Notice';
import { Typography } from '../Typography';

interface PositionSheetProps {
  title: string;
  message: string;
  coordinates: Coordinates | null;
  onSave: (coordinates: Coordinates | null) => Promise<void>;
  onClose: () => void;
}

/** Sets a position from the phone's location, read once, or from typed coordinates. */
export function PositionSheet({
  title,
  message,
  coordinates,
  onSave,
  onClose,
}: PositionSheetProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const services = useServices();
  const [failure, setFailure] = useState<
    'permission_denied' | 'unavailable' | null
  >(null);

  async function saveAndClose(
    newCoordinates: Coordinates | null,
  ): Promise<void> {
    await onSave(newCoordinates);
    onClose();
    showSuccessToast(t(newCoordinates ? 'position.saved' : 'position.cleared'));
  }

  const { form, submit } = useValidatedForm({
    schema: coordinatesFormSchema,
    defaultValues: {
      coordinates: coordinates ? formatCoordinates(coordinates) : '',
    },
    onSubmit: values => saveAndClose(values.coordinates),
  });
  const locate = useTask(async () => {
    const result = await services.geolocation.getPosition();
    if (result.outcome === 'located') {
      await saveAndClose(result.coordinates);
    } else {
      setFailure(result.outcome);
    }
  });
  const openSettings = useTask(() => services.linkOpener.openAppSettings());

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          variant="secondary"
          isDisabled={!form.formState.isDirty}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <Typography color="secondaryText">{message}</Typography>
      <Button
        label={t('position.useCurrent')}
        glyph={LocateFixed}
        isLoading={locate.isRunning}
        onPress={locate.run}
      />
      {failure !== null && (
        <Notice
          tone="advisory"
          message={t(`position.${failure}`)}
          action={
            failure === 'permission_denied'
              ? {
                  label: t('common:actions.openSettings'),
                  onPress: openSettings.run,
                }
              : undefined
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="coordinates"
        label={t('position.field')}
        hint={t('position.hint')}
        placeholder="45.9897, 4.7189"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={80}
      />
    </BottomSheet>
  );
}
