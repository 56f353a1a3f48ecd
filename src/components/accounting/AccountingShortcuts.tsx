import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnreconciledRemittances } from '../../database/repositories/remittances';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { Column, Row } from '../Layout';
import { ShortcutCard } from '../ShortcutCard';
import { Typography } from '../Typography';

export function AccountingShortcuts({
  year,
}: {
  year: AccountingPeriod;
}): ReactElement {
  const { t } = useTranslation('accounting');
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const unreconciledCount = useQuery(countUnreconciledRemittances).data ?? 0;
  const month = today.startsWith(year) ? today.slice(0, 7) : `${year}-12`;
  return (
    <Column gap="small">
      <Row align="stretch" gap="small">
        <ShortcutCard
          glyph={BookOpen}
          glyphColor="success"
          background="shortcutMint"
          label={t('receipts.title')}
          onPress={() => navigation.navigate('Receipts', { month })}
        />
        <ShortcutCard
          glyph={Landmark}
          glyphColor="info"
          background="shortcutBlue"
          label={t('remittances.title')}
          onPress={() => navigation.navigate('Remittances')}
        />
        <ShortcutCard
          glyph={ReceiptEuro}
          background="shortcutViolet"
          label={t('expenses.title')}
          onPress={() => navigation.navigate('Expenses', { year })}
        />
      </Row>
      {unreconciledCount > 0 && (
        <Typography variant="secondary" align="center">
          {t('remittances.unreconciledCount', { count: unreconciledCount })}
        </Typography>
      )}
    </Column>
  );
}
