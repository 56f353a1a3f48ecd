import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useReducer } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardReaderNotice } from '../../components/cardReader/CardReaderNotice';
import { PairingGuide } from '../../components/cardReader/PairingGuide';
import { ReaderDetails } from '../../components/cardReader/ReaderDetails';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findCurrentCardReader } from '../../database/repositories/cardReaders';
import { useQuery } from '../../hooks/useQuery';
import { useReaderPairing } from '../../hooks/useReaderPairing';

export function CardReaderScreen(): ReactElement {
  const { t } = useTranslation('cardReader');
  const query = useQuery(findCurrentCardReader);
  // Used as a key, so that pairing clears the result of an earlier test read.
  const [pairingCount, countPairing] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const { pairReader, isPairing, failure } = useReaderPairing(countPairing);
  const isPaired = query.data?.status === 'paired';
  const pairLabel = t(isPaired ? 'pairing.pairAnother' : 'pairing.pair');
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          {failure !== null && <CardReaderNotice failure={failure} />}
          <Button
            label={isPairing ? t('pairing.searching') : pairLabel}
            variant={isPaired ? 'secondary' : 'primary'}
            glyph={Bluetooth}
            isLoading={isPairing}
            onPress={pairReader}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {cardReader =>
          cardReader === null ? (
            <PairingGuide />
          ) : (
            <ReaderDetails key={pairingCount} cardReader={cardReader} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
