import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceMode } from '../../api/schema';
import { isPatientOnCard } from '../../domain/cardReader/isPatientOnCard';
import { useCardRead } from '../../hooks/useCardRead';
import { useServices } from '../../hooks/useRuntime';
import type { CardHolder, CardSlotStatus } from '../../services/CardReader';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { CardReaderNotice } from './CardReaderNotice';

interface CardModePanelProps {
  patientSsn: string;
  mode: InvoiceMode;
  isReadOnly?: boolean;
  /** Called only with a card that lists the patient. */
  onPatientCardRead: (holders: CardHolder[]) => unknown;
}

/** Shows a bill's mode. In degraded mode it reads a card that is already inserted, or one on request. */
export function CardModePanel({
  patientSsn,
  mode,
  isReadOnly,
  onPatientCardRead,
}: CardModePanelProps): ReactElement {
  const { t } = useTranslation('cardReader');
  const { cardReader } = useServices();
  const [isOtherCard, setIsOtherCard] = useState(false);
  const canRead = mode === 'degraded' && !isReadOnly;
  const { readCard, reportFailure, isReading, failure } = useCardRead(
    async holders => {
      const isPatientCard = isPatientOnCard(patientSsn, holders);
      setIsOtherCard(!isPatientCard);
      if (isPatientCard) {
        await onPatientCardRead(holders);
      }
    },
  );

  const handleStatus = useEffectEvent((status: CardSlotStatus) => {
    if (status === 'card_inserted') {
      readCard();
    } else if (status !== 'no_card' && status !== 'not_paired') {
      reportFailure(status);
    }
  });
  useEffect(() => {
    let isCurrent = true;
    if (canRead) {
      cardReader.getStatus().then(status => {
        if (isCurrent) {
          handleStatus(status);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [cardReader, canRead, patientSsn]);

  return (
    <Card>
      <ListRow
        leading={
          mode === 'card' ? (
            <IconCircle glyph={CircleCheck} tone="success" />
          ) : (
            <IconCircle glyph={CreditCard} />
          )
        }
        title={t(`modes.${mode}.title`)}
        subtitle={t(`modes.${mode}.message`)}
      />
      {canRead && (
        <>
          {failure !== null && <CardReaderNotice failure={failure} />}
          {isOtherCard && failure === null && !isReading && (
            <Notice
              tone="advisory"
              title={t('otherCard.title')}
              message={t('otherCard.message')}
            />
          )}
          <Button
            label={t('readCard')}
            variant="secondary"
            isCompact
            isLoading={isReading}
            onPress={readCard}
          />
        </>
      )}
    </Card>
  );
}
