import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isYear } from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { SelectableCard } from '../SelectableCard';
import { Typography } from '../Typography';
import { formatPeriod } from './formatPeriod';
import {
  PartialHistoryNotice,
  useIsHistoryPartial,
} from './PartialHistoryNotice';
import { EXPORT_KINDS, useAccountingExport } from './useAccountingExport';
import type { ExportKind } from './useAccountingExport';

function ExportSheet({
  period,
  onClose,
}: {
  period: AccountingPeriod;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('accounting');
  const formatters = useFormatters();
  const isHistoryPartial = useIsHistoryPartial();
  const share = useAccountingExport(period);
  const [selectedKind, setSelectedKind] = useState<ExportKind>('bookCsv');
  return (
    <BottomSheet
      title={t('export.title', { period: formatPeriod(period, formatters) })}
      onClose={onClose}
      footer={
        <Button
          label={t('export.share')}
          glyph={Share}
          isDisabled={isHistoryPartial}
          isLoading={share.isRunning}
          onPress={() => share.run(selectedKind)}
        />
      }
    >
      <PartialHistoryNotice />
      {EXPORT_KINDS.map(kind => (
        <SelectableCard
          key={kind}
          role="radio"
          title={t(`export.${kind}.title`)}
          subtitle={t(`export.${kind}.hint`)}
          isSelected={kind === selectedKind}
          onPress={() => setSelectedKind(kind)}
        />
      ))}
      <Typography variant="secondary">{t('export.privacy')}</Typography>
    </BottomSheet>
  );
}

export function AccountingExportButton({
  period,
}: {
  period: AccountingPeriod;
}): ReactElement {
  const { t } = useTranslation('accounting');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(isYear(period) ? 'export.year' : 'export.month')}
        glyph={Share}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet period={period} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
