import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from './ProgressBar';
import { ScreenHeader } from './ScreenHeader';

interface StepHeaderProps {
  title: string;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  leading?: ReactNode;
}

export function StepHeader({
  title,
  stepNumber,
  stepCount,
  leading,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const stepLabel = t('step', { index: stepNumber, total: stepCount });
  return (
    <ScreenHeader title={title} subtitle={stepLabel} leading={leading}>
      <ProgressBar label={stepLabel} value={stepNumber} max={stepCount} />
    </ScreenHeader>
  );
}
