import type { TFunction } from 'i18next';
import type { InvoiceRejection } from '../../api/schema';
import { findKnownRejectCode } from '../../domain/claims/rejectCodes';

interface RejectionText {
  meaning: string;
  remedy: string;
}

/** An unknown code is explained by the payer's own text. */
export function describeRejection(
  t: TFunction<'claims'>,
  { rejectCode, rejectText, payer }: InvoiceRejection,
): RejectionText {
  const code = findKnownRejectCode(rejectCode);
  if (code !== null) {
    return {
      meaning: t(`rejectCodes.${code}.meaning`),
      remedy: t(`rejectCodes.${code}.remedy`),
    };
  }
  return {
    meaning: rejectText || t('rejection.unknownMeaning'),
    remedy: t(
      payer === 'complementary'
        ? 'rejection.complementaryRemedy'
        : 'rejection.fundRemedy',
    ),
  };
}
