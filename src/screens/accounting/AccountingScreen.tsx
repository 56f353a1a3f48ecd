import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountingExportButton } from '../../components/accounting/AccountingExportButton';
import { AccountingShortcuts } from '../../components/accounting/AccountingShortcuts';
import { describeSummary } from '../../components/accounting/describeSummary';
import { MonthlyChart } from '../../components/accounting/MonthlyChart';
import { OutstandingSection } from '../../components/accounting/OutstandingSection';
import { PartialHistoryNotice } from '../../components/accounting/PartialHistoryNotice';
import { PeriodSwitcher } from '../../components/accounting/PeriodSwitcher';
import { ResultCard } from '../../components/accounting/ResultCard';
import { DetailSection } from '../../components/DetailSection';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { getAccountingSummary } from '../../database/repositories/accountingSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';

export function AccountingScreen(): ReactElement {
  const { t } = useTranslation(['accounting', 'claims', 'common']);
  const formatters = useFormatters();
  const [year, setYear] = useState(useToday().slice(0, 4));
  const query = useQuery(getAccountingSummary, year);
  return (
    <Screen
      header={
        <ScreenHeader title={t('title')}>
          <PeriodSwitcher period={year} onChange={setYear} />
        </ScreenHeader>
      }
      footer={<AccountingExportButton period={year} />}
    >
      <PartialHistoryNotice />
      <QueryContent query={query}>
        {summary => (
          <>
            <ResultCard summary={summary} />
            <AccountingShortcuts year={year} />
            <Section title={t('chart.title')}>
              <MonthlyChart summary={summary} />
            </Section>
            {describeSummary(summary, { t, formatters }).map(section => (
              <DetailSection key={section.title} {...section} />
            ))}
            <OutstandingSection />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
