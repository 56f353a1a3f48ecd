import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardReader, CardReaderStatus } from '../../api/schema';
import { useCardRead } from '../../hooks/useCardRead';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { showSuccessToast } from '../../utils/toasts';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { ReaderExchangeCard } from '../support/ReaderExchangeCard';
import { CardReaderNotice } from './CardReaderNotice';

const STATUS_TONES: Record<CardReaderStatus, Tone> = {
  paired: 'success',
  faulty: 'blocking',
  exchange_requested: 'info',
  replaced: 'primary',
};

/** The state of the nurse's reader, with a test read and the way to an exchange. */
export function ReaderDetails({
  cardReader,
}: {
  cardReader: CardReader;
}): ReactElement {
  const { t } = useTranslation('cardReader');
  const { formatDateTime } = useFormatters();
  const { readCard, isReading, failure } = useCardRead(() =>
    showSuccessToast(t('details.testPassed')),
  );
  return (
    <>
      <Card>
        <ListRow
          leading={<IconCircle glyph={CreditCard} />}
          title={t('details.yourReader')}
          trailing={
            <Badge
              label={t(`statuses.${cardReader.status}`)}
              tone={STATUS_TONES[cardReader.status]}
            />
          }
        />
        <Divider />
        <DetailRow label={t('details.serial')} value={cardReader.serial} />
        <DetailRow
          label={t('details.lastSeen')}
          value={formatDateTime(cardReader.lastSeenAt)}
        />
        {failure === 'not_paired' ? (
          <Notice tone="advisory" message={t('details.pairedElsewhere')} />
        ) : (
          failure !== null && <CardReaderNotice failure={failure} />
        )}
        <Button
          label={t('details.test')}
          variant="secondary"
          isCompact
          isLoading={isReading}
          onPress={readCard}
        />
      </Card>
      <ReaderExchangeCard />
    </>
  );
}
