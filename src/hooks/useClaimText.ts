import { useTranslation } from 'react-i18next';
import type { Invoice } from '../api/schema';
import { useFormatters } from './useFormatters';

interface ClaimText {
  /** Claim no. 12 */
  formatTitle(invoice: Invoice): string;
  /** No. 12 · 08/01/2027 · 3 visits */
  formatReference(invoice: Invoice): string;
}

export function useClaimText(): ClaimText {
  const { t } = useTranslation('claims');
  const { formatDate, formatDateTime } = useFormatters();

  function formatNumber({ number, status }: Invoice): string | null {
    if (number !== null) {
      return t('reference.number', { number });
    }
    return status === 'draft' ? null : t('reference.pendingNumber');
  }

  return {
    formatTitle: ({ number }) =>
      number === null
        ? t('detail.title')
        : t('detail.numberedTitle', { number }),
    formatReference(invoice) {
      const count = new Set(invoice.lines.map(({ visitId }) => visitId)).size;
      const [line] = invoice.lines;
      return [
        formatNumber(invoice),
        // Without a number, only the time tells a patient's bills of one day apart.
        invoice.number === null && count === 1 && line
          ? formatDateTime(line.performedAt)
          : formatDate(invoice.careDate),
        count > 1 ? t('reference.visitCount', { count }) : null,
      ]
        .filter(part => part !== null)
        .join(' · ');
    },
  };
}
