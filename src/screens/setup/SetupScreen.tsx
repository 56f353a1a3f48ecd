import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardReaderNotice } from '../../components/cardReader/CardReaderNotice';
import { PairingGuide } from '../../components/cardReader/PairingGuide';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { useReaderPairing } from '../../hooks/useReaderPairing';
import type { ScreenProps } from '../../navigation/types';

export function SetupScreen({
  navigation,
}: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation('cardReader');
  const openNextStep = (): void => navigation.navigate('SetupServices');
  const { pairReader, isPairing, failure } = useReaderPairing(openNextStep);
  return (
    <Screen
      header={
        <StepHeader
          title={t('setup.readerTitle')}
          stepNumber={1}
          stepCount={2}
          leading={null}
        />
      }
      footer={
        <>
          {failure !== null && <CardReaderNotice failure={failure} />}
          <Button
            label={t(isPairing ? 'pairing.searching' : 'pairing.pair')}
            glyph={Bluetooth}
            isLoading={isPairing}
            onPress={pairReader}
          />
          <Button
            label={t('setup.skip')}
            variant="text"
            isDisabled={isPairing}
            onPress={openNextStep}
          />
        </>
      }
    >
      <PairingGuide />
    </Screen>
  );
}
