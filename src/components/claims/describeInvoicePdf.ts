import type { TFunction } from 'i18next';
import type { InvoiceLine, Profile } from '../../api/schema';
import {
  computeBalances,
  isSettledByPatient,
} from '../../domain/claims/balances';
import type { Claim } from '../../domain/claims/balances';
import { formatSsn } from '../../domain/identifiers/formatSsn';
import type { Formatters } from '../../utils/formatters';
import { formatFullName } from '../../utils/names';
import type { PdfBlock, PdfContent } from '../../utils/pdf/buildPdf';
import type { LineText } from '../billing/useLineText';

interface InvoicePdfInput extends Formatters {
  claim: Claim;
  profile: Profile;
  t: TFunction<['claims', 'common']>;
  getLineText: (line: InvoiceLine) => LineText;
}

function describeParties({
  claim: { patient },
  profile,
  t,
  formatDate,
}: InvoicePdfInput): PdfBlock {
  const nurseLines = [
    formatFullName(profile),
    t('pdf.professionalId', { value: profile.professionalId }),
    ...(profile.rpps === null ? [] : [t('pdf.rpps', { value: profile.rpps })]),
  ];
  const patientLines = [
    formatFullName(patient),
    t('pdf.birthDate', { date: formatDate(patient.birthDate) }),
    t('pdf.ssn', { value: formatSsn(patient.ssn) }),
  ];
  return {
    type: 'columns',
    columns: [
      { title: t('pdf.nurse'), text: nurseLines.join('\n') },
      { title: t('common:payers.patient'), text: patientLines.join('\n') },
    ],
  };
}

function describeLines({
  claim,
  t,
  formatMoney,
  formatDateTime,
  getLineText,
}: InvoicePdfInput): PdfBlock {
  return {
    type: 'table',
    columns: [
      { title: t('pdf.date'), width: 19 },
      { title: t('pdf.care'), width: 43 },
      { title: t('pdf.scoring'), width: 24 },
      { title: t('payments.amount'), width: 14, align: 'right' },
    ],
    rows: claim.lines.map(line => {
      const { label, formula } = getLineText(line);
      return [
        formatDateTime(line.performedAt),
        label,
        formula,
        formatMoney(line.amountCents),
      ];
    }),
    totalRow: [t('pdf.total'), '', '', formatMoney(claim.totalCents)],
  };
}

function describeBalances({
  claim,
  t,
  formatMoney,
}: InvoicePdfInput): PdfBlock {
  return {
    type: 'table',
    columns: [
      { title: t('pdf.payer'), width: 2 },
      { title: t('shares.expectedCents'), width: 1, align: 'right' },
      { title: t('shares.receivedCents'), width: 1, align: 'right' },
      { title: t('shares.outstandingCents'), width: 1, align: 'right' },
    ],
    rows: computeBalances(claim).map(balance => [
      t(`common:payers.${balance.payer}`),
      formatMoney(balance.expectedCents),
      formatMoney(balance.receivedCents),
      formatMoney(balance.outstandingCents),
    ]),
  };
}

function describePayments({
  claim,
  t,
  formatMoney,
  formatDate,
}: InvoicePdfInput): PdfBlock[] {
  const patientPayments = claim.manualPayments.filter(
    ({ payer }) => payer === 'patient',
  );
  if (patientPayments.length === 0) {
    return [];
  }
  const lines = patientPayments.map(({ paidOn, method, amountCents }) =>
    [
      formatDate(paidOn),
      t(`payments.methods.${method}`),
      formatMoney(amountCents),
    ].join(' · '),
  );
  return [
    {
      type: 'columns',
      columns: [{ title: t('payments.title'), text: lines.join('\n') }],
    },
  ];
}

/** The document is a receipt once the patient has paid their share, and an invoice otherwise. */
export function describeInvoicePdf(
  input: InvoicePdfInput,
): PdfContent & { fileName: string } {
  const { claim, t, formatDate } = input;
  const kind = isSettledByPatient(claim) ? 'receipt' : 'invoice';
  const title = t(`pdf.${kind}Title`, { number: claim.number });
  return {
    title,
    fileName: t(`pdf.${kind}FileName`, { number: claim.number }),
    blocks: [
      { type: 'title', text: title },
      {
        type: 'paragraph',
        text: t('pdf.issuedOn', {
          date: formatDate(claim.queuedAt ?? claim.createdAt),
        }),
      },
      describeParties(input),
      describeLines(input),
      describeBalances(input),
      ...describePayments(input),
    ],
  };
}
