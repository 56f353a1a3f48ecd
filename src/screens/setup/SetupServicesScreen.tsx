import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ServiceToggles } from '../../components/optionalServices/ServiceToggles';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';

export function SetupServicesScreen({
  navigation,
}: ScreenProps<'SetupServices'>): ReactElement {
  const { t } = useTranslation('cardReader');
  return (
    <Screen
      header={
        <StepHeader
          title={t('setup.servicesTitle')}
          stepNumber={2}
          stepCount={2}
        />
      }
      footer={
        <Button
          label={t('setup.finish')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      }
    >
      <Typography color="secondaryText">
        {t('setup.servicesMessage')}
      </Typography>
      <ServiceToggles />
    </Screen>
  );
}
