import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPaperSheetSent } from '../../actions/claims/setPaperSheetSent';
import type { Invoice } from '../../api/schema';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { memoByValue } from '../../components/memoByValue';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SelectableCard } from '../../components/SelectableCard';
import { listPaperSheetClaims } from '../../database/repositories/claimLists';
import { useClaimText } from '../../hooks/useClaimText';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';

interface PaperSheetCardProps {
  invoice: Invoice;
  isSelected: boolean;
  onToggle: (invoiceId: string) => void;
}

function PaperSheetCardContent({
  invoice,
  isSelected,
  onToggle,
}: PaperSheetCardProps): ReactElement {
  const { formatReference } = useClaimText();
  const { formatMoney } = useFormatters();
  return (
    <SelectableCard
      role="checkbox"
      title={formatFullName(invoice.patient)}
      subtitle={`${formatReference(invoice)} · ${formatMoney(invoice.totalCents)}`}
      isSelected={isSelected}
      onPress={() => onToggle(invoice.id)}
    />
  );
}

const PaperSheetCard = memoByValue(PaperSheetCardContent);

export function PaperSheetsScreen(): ReactElement {
  const { t } = useTranslation('claims');
  const { runAction } = useRuntime();
  const query = usePagedQuery(listPaperSheetClaims, null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleSelection = useCallback(
    (invoiceId: string) =>
      setSelectedIds(ids =>
        ids.includes(invoiceId)
          ? ids.filter(id => id !== invoiceId)
          : [...ids, invoiceId],
      ),
    [],
  );
  const markSent = useTask(async () => {
    await runAction(setPaperSheetSent, selectedIds, true);
    showSuccessToast(t('paperSheets.marked', { count: selectedIds.length }));
    setSelectedIds([]);
  });
  const hasClaims = Boolean(query.data?.length);

  return (
    <Screen
      header={<ScreenHeader title={t('paperSheets.title')} />}
      isScrollable={false}
      footer={
        hasClaims && (
          <Button
            label={t('paperSheets.markSent')}
            isDisabled={selectedIds.length === 0}
            isLoading={markSent.isRunning}
            onPress={markSent.run}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          hasClaims ? (
            <Notice tone="info" message={t('paperSheets.explanation')} />
          ) : null
        }
        renderItem={claim => (
          <PaperSheetCard
            invoice={claim}
            isSelected={selectedIds.includes(claim.id)}
            onToggle={toggleSelection}
          />
        )}
        emptyState={
          <EmptyState
            glyph={CircleCheck}
            tone="success"
            title={t('paperSheets.emptyTitle')}
            message={t('paperSheets.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
