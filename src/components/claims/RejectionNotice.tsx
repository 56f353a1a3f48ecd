import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceRejection } from '../../api/schema';
import type { Tone } from '../../theme/colors';
import type { LabeledAction } from '../Button';
import { Notice } from '../Notice';
import { describeRejection } from './describeRejection';

interface RejectionNoticeProps {
  rejection: InvoiceRejection;
  tone: Tone;
  /** Replaces the remedy. */
  advice?: string;
  action?: LabeledAction;
}

/** A reject code, what it means and what to do. */
export function RejectionNotice({
  rejection,
  tone,
  advice,
  action,
}: RejectionNoticeProps): ReactElement {
  const { t } = useTranslation('claims');
  const { meaning, remedy } = describeRejection(t, rejection);
  const titleKey =
    rejection.payer === 'fund'
      ? 'rejection.byFund'
      : 'rejection.byComplementary';
  return (
    <Notice
      tone={tone}
      title={t(titleKey, { code: rejection.rejectCode })}
      message={`${meaning}\n${advice ?? remedy}`}
      action={action}
    />
  );
}
