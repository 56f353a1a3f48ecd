import type { TFunction } from 'i18next';
import type { AccountingSummary } from '../../database/repositories/accountingSummary';
import type { Formatters } from '../../utils/formatters';

export interface AccountingText {
  t: TFunction<['accounting', 'claims', 'common']>;
  formatters: Formatters;
}

interface SummarySection {
  title: string;
  details: [label: string, value: string][];
}

/** The breakdowns that both the screen and the summary's PDF show. */
export function describeSummary(
  summary: AccountingSummary,
  { t, formatters: { formatMoney, formatNumber } }: AccountingText,
): SummarySection[] {
  const payerDetails: SummarySection['details'] = summary.receivedByPayer.map(
    ({ payer, amountCents }) => [
      t(`common:payers.${payer}`),
      formatMoney(amountCents),
    ],
  );
  if (summary.recoveredCents < 0) {
    payerDetails.push([
      t('summary.recovered'),
      formatMoney(summary.recoveredCents),
    ]);
  }
  const sections: SummarySection[] = [
    { title: t('summary.byPayer'), details: payerDetails },
    {
      title: t('summary.byCategory'),
      details: summary.spentByCategory.map(({ category, amountCents }) => [
        t(`categories.${category}`),
        formatMoney(amountCents),
      ]),
    },
    {
      title: t('summary.kilometres'),
      details: [
        [t('summary.distance'), `${formatNumber(summary.billedKm)}\u00a0km`],
        [t('summary.distanceAmount'), formatMoney(summary.distanceCents)],
      ],
    },
  ];
  return sections.filter(section => section.details.length > 0);
}
