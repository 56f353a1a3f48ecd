import { useNavigation } from '@react-navigation/native';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../api/schema';
import { countInvoices } from '../../database/repositories/invoiceCounts';
import type { RoundEntry } from '../../database/repositories/round';
import { sumAmountCents } from '../../domain/scoring/scoredLines';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import type { TabScreenProps } from '../../navigation/types';
import { Row } from '../Layout';
import { ShortcutCard } from '../ShortcutCard';
import { EarningsSheet } from './EarningsSheet';

/** The day's earnings, and the claims of any day that wait for the nurse or the network. */
export function RoundCounters({
  entries,
}: {
  entries: RoundEntry[];
}): ReactElement {
  const { t } = useTranslation('round');
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const { formatMoney } = useFormatters();
  const draftCount = useQuery(countInvoices, ['draft']).data ?? 0;
  const queuedCount = useQuery(countInvoices, ['queued']).data ?? 0;
  const rejectedCount = useQuery(countInvoices, ['rejected']).data ?? 0;
  const [showsEarnings, setShowsEarnings] = useState(false);
  const lines = entries.flatMap(entry => entry.lines);
  const openClaims = (status: InvoiceStatus): void =>
    navigation.navigate('Claims', { screen: status });

  return (
    <Row gap="small" align="stretch">
      <ShortcutCard
        glyph={Wallet}
        glyphColor="success"
        background="shortcutMint"
        label={t('counters.earnings')}
        value={formatMoney(sumAmountCents(lines))}
        onPress={() => setShowsEarnings(true)}
      />
      <ShortcutCard
        glyph={Send}
        glyphColor="info"
        background="shortcutBlue"
        label={t('counters.unsent')}
        value={String(draftCount + queuedCount)}
        onPress={() => openClaims(draftCount > 0 ? 'draft' : 'queued')}
      />
      <ShortcutCard
        glyph={OctagonAlert}
        glyphColor={rejectedCount > 0 ? 'blocking' : 'primary'}
        background="shortcutViolet"
        label={t('counters.rejected')}
        value={String(rejectedCount)}
        onPress={() => openClaims('rejected')}
      />
      {showsEarnings && (
        <EarningsSheet lines={lines} onClose={() => setShowsEarnings(false)} />
      )}
    </Row>
  );
}
