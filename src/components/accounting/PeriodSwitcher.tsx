import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isYear, shiftPeriod } from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { useFormatters } from '../../hooks/useFormatters';
import { PeriodStepper } from '../PeriodStepper';
import { formatPeriod } from './formatPeriod';

interface PeriodSwitcherProps {
  period: AccountingPeriod;
  onChange: (period: AccountingPeriod) => void;
}

export function PeriodSwitcher({
  period,
  onChange,
}: PeriodSwitcherProps): ReactElement {
  const { t } = useTranslation('accounting');
  const formatters = useFormatters();
  const unit = isYear(period) ? 'year' : 'month';
  return (
    <PeriodStepper
      title={formatPeriod(period, formatters)}
      previousLabel={t(`previous.${unit}`)}
      nextLabel={t(`next.${unit}`)}
      onStep={step => onChange(shiftPeriod(period, step))}
    />
  );
}
