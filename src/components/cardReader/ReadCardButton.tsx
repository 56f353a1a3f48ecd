import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardRead } from '../../hooks/useCardRead';
import { useFormatters } from '../../hooks/useFormatters';
import type { CardHolder } from '../../services/CardReader';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { CardReaderNotice } from './CardReaderNotice';

/** Reads one person from a Carte Vitale, and asks which when the card lists several. */
export function ReadCardButton({
  onRead,
}: {
  onRead: (holder: CardHolder) => void;
}): ReactElement {
  const { t } = useTranslation('cardReader');
  const { formatDate } = useFormatters();
  const [candidates, setCandidates] = useState<CardHolder[]>([]);
  const { readCard, isReading, failure } = useCardRead(holders => {
    const [firstHolder] = holders;
    return firstHolder && holders.length === 1
      ? onRead(firstHolder)
      : setCandidates(holders);
  });

  function chooseHolder(holder: CardHolder): void {
    setCandidates([]);
    onRead(holder);
  }

  return (
    <Column>
      <Button
        label={t('readCard')}
        glyph={CreditCard}
        variant="secondary"
        isLoading={isReading}
        onPress={readCard}
      />
      {failure !== null && <CardReaderNotice failure={failure} />}
      {candidates.length > 0 && (
        <BottomSheet
          title={t('chooseHolder')}
          onClose={() => setCandidates([])}
        >
          {candidates.map((holder, index) => (
            <ListRow
              key={index}
              leading={<Avatar person={holder} />}
              title={formatFullName(holder)}
              subtitle={
                holder.birthDate === null
                  ? undefined
                  : formatDate(holder.birthDate)
              }
              onPress={() => chooseHolder(holder)}
            />
          ))}
        </BottomSheet>
      )}
    </Column>
  );
}
