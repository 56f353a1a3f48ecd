import { useNavigation } from '@react-navigation/native';
import FileSignature from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../api/schema';
import type { ClaimTotals } from '../../database/repositories/invoiceCounts';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { FilterPills } from '../FilterPills';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ScreenHeader } from '../ScreenHeader';
import { SearchField } from '../SearchField';

export const CLAIM_TABS: InvoiceStatus[] = [
  'draft',
  'queued',
  'sent',
  'acknowledged',
  'rejected',
  'paid',
];

interface ClaimsHeaderProps {
  totals: ClaimTotals | undefined;
  status: InvoiceStatus;
  onStatusChange: (status: InvoiceStatus) => void;
  searchText: string;
  onSearchTextChange: (searchText: string) => void;
}

/** The tabs give way to the results while there is a search, which covers every status. */
export function ClaimsHeader({
  totals,
  status,
  onStatusChange,
  searchText,
  onSearchTextChange,
}: ClaimsHeaderProps): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const options = CLAIM_TABS.map(value => ({
    value,
    label: t(`tabs.${value}`),
    count: totals?.[value].invoiceCount,
  }));
  return (
    <ScreenHeader
      title={t('title')}
      leading={null}
      trailing={
        <Row gap="small">
          <Button
            label={t('unpaid.title')}
            glyph={Hourglass}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Unpaid')}
          />
          <IconButton
            glyph={FileSignature}
            label={t('paperSheets.title')}
            badgeCount={totals?.paperSheet.invoiceCount}
            onPress={() => navigation.navigate('PaperSheets')}
          />
        </Row>
      }
    >
      <SearchField
        label={t('search.label')}
        value={searchText}
        onChange={onSearchTextChange}
      />
      {searchText.trim() === '' && (
        <FilterPills
          options={options}
          value={status}
          onChange={onStatusChange}
        />
      )}
    </ScreenHeader>
  );
}
