import { useTranslation } from 'react-i18next';
import { getAccountingSummary } from '../../database/repositories/accountingSummary';
import { findProfile } from '../../database/repositories/profiles';
import { listReceiptsBook } from '../../database/repositories/receipts';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { Task } from '../../hooks/useTask';
import { buildCsv, CSV_MIME_TYPE } from '../../utils/csv/buildCsv';
import { formatFullName } from '../../utils/names';
import { buildPdf } from '../../utils/pdf/buildPdf';
import type { PdfBlock } from '../../utils/pdf/buildPdf';
import {
  describeBookCsv,
  describeBookPdf,
  describeSummaryPdf,
} from './describeExports';
import { formatPeriod } from './formatPeriod';

export const EXPORT_KINDS = ['bookCsv', 'bookPdf', 'summaryPdf'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Builds a document for period and opens the share sheet. */
export function useAccountingExport(
  period: AccountingPeriod,
): Task<[kind: ExportKind]> {
  const { t } = useTranslation(['accounting', 'claims', 'common']);
  const text = { t, formatters: useFormatters() };
  const {
    database: { reader },
    services: { documents },
  } = useRuntime();

  async function sharePdf(
    name: 'book' | 'summary',
    blocks: PdfBlock[],
  ): Promise<void> {
    const title = t(`${name}.title`, {
      period: formatPeriod(period, text.formatters),
    });
    const profile = await findProfile(reader);
    const author = profile
      ? `${formatFullName(profile)} · ${profile.professionalId}`
      : '';
    await documents.shareFile({
      fileName: `${t(`${name}.fileName`)}-${period}.pdf`,
      mimeType: 'application/pdf',
      bytes: await buildPdf(documents, {
        title,
        blocks: [
          { type: 'title', text: title },
          { type: 'paragraph', text: author },
          ...blocks,
        ],
      }),
    });
  }

  return useTask(async kind => {
    if (kind === 'summaryPdf') {
      return sharePdf(
        'summary',
        describeSummaryPdf(await getAccountingSummary(reader, period), text),
      );
    }
    const receipts = await listReceiptsBook(reader, period);
    if (kind === 'bookPdf') {
      return sharePdf('book', describeBookPdf(receipts, text));
    }
    return documents.shareFile({
      fileName: `${t('book.fileName')}-${period}.csv`,
      mimeType: CSV_MIME_TYPE,
      bytes: buildCsv(describeBookCsv(receipts, text)),
    });
  });
}
