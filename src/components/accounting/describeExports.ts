import type { AccountingSummary } from '../../database/repositories/accountingSummary';
import type { Receipt } from '../../database/repositories/receipts';
import { sumAmounts } from '../../domain/claims/balances';
import type { CsvCell } from '../../utils/csv/buildCsv';
import type { PdfBlock, PdfTable } from '../../utils/pdf/buildPdf';
import { describeSummary } from './describeSummary';
import type { AccountingText } from './describeSummary';
import { formatPeriod } from './formatPeriod';

const BOOK_COLUMNS = [
  { name: 'date', width: 5 },
  { name: 'invoice', width: 3 },
  { name: 'payer', width: 5 },
  { name: 'method', width: 4 },
  { name: 'reference', width: 6 },
  { name: 'remark', width: 5 },
  { name: 'amount', width: 5, align: 'right' },
] as const;

/** Returns every column but the amount. The book goes to an accountant, so it names no patient and no care. */
function listBookCells(
  receipt: Receipt,
  { t, formatters }: AccountingText,
): string[] {
  const remarks = [
    receipt.amountCents < 0 && t('receipts.recovery'),
    receipt.invoiceId === null && t('receipts.unmatched'),
  ];
  return [
    formatters.formatDate(receipt.paidOn),
    String(receipt.matchedNumber ?? receipt.invoiceNumber ?? ''),
    t(`common:payers.${receipt.payer}`),
    t(`claims:payments.methods.${receipt.method}`),
    receipt.reference ?? '',
    remarks.filter(Boolean).join(', '),
  ];
}

export function describeBookCsv(
  receipts: Receipt[],
  text: AccountingText,
): CsvCell[][] {
  return [
    BOOK_COLUMNS.map(({ name }) => text.t(`book.columns.${name}`)),
    ...receipts.map(receipt => [
      ...listBookCells(receipt, text),
      receipt.amountCents / 100,
    ]),
  ];
}

export function describeBookPdf(
  receipts: Receipt[],
  text: AccountingText,
): PdfBlock[] {
  const {
    t,
    formatters: { formatMoney },
  } = text;
  return [
    {
      type: 'table',
      columns: BOOK_COLUMNS.map(({ name, ...layout }) => ({
        ...layout,
        title: t(`book.columns.${name}`),
      })),
      rows: receipts.map(receipt => [
        ...listBookCells(receipt, text),
        formatMoney(receipt.amountCents),
      ]),
      totalRow: [
        t('total'),
        '',
        '',
        '',
        '',
        '',
        formatMoney(sumAmounts(receipts)),
      ],
    },
  ];
}

export function describeSummaryPdf(
  summary: AccountingSummary,
  text: AccountingText,
): PdfBlock[] {
  const {
    t,
    formatters: { formatMoney },
  } = text;
  const totals = {
    title: t('summary.totals'),
    details: [
      [t('chart.billedCents'), formatMoney(summary.billedCents)],
      [t('chart.receivedCents'), formatMoney(summary.receivedCents)],
      [t('expenses.title'), formatMoney(summary.spentCents)],
      [
        t('summary.result'),
        formatMoney(summary.receivedCents - summary.spentCents),
      ],
    ],
  };
  return [
    ...[totals, ...describeSummary(summary, text)].map(
      ({ title, details }): PdfTable => ({
        type: 'table',
        columns: [
          { title, width: 2 },
          { title: '', width: 1, align: 'right' },
        ],
        rows: details,
      }),
    ),
    {
      type: 'table',
      columns: [
        { title: t('chart.title'), width: 2 },
        { title: t('chart.billedCents'), width: 1, align: 'right' },
        { title: t('chart.receivedCents'), width: 1, align: 'right' },
      ],
      rows: summary.months.map(({ month, billedCents, receivedCents }) => [
        formatPeriod(month, text.formatters),
        formatMoney(billedCents),
        formatMoney(receivedCents),
      ]),
    },
  ];
}
