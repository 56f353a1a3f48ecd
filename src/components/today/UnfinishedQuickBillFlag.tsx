import { useNavigation } from '@react-navigation/native';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnfinishedQuickBill } from '../../database/repositories/unfinishedQuickBills';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { FlagRow } from './FlagRow';

/** Leads back to a quick bill that was open when the app was killed. */
export function UnfinishedQuickBillFlag(): ReactElement | null {
  const { t } = useTranslation('round');
  const navigation = useNavigation<RootNavigation>();
  const input = useQuery(findUnfinishedQuickBill).data;

  if (!input) {
    return null;
  }
  return (
    <FlagRow
      glyph={ReceiptEuro}
      label={t('quickBill.resume')}
      onPress={() => navigation.navigate('QuickBill')}
    />
  );
}
