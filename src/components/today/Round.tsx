import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { isVisitLate, isVisitOpen } from '../../domain/visits/visitState';
import { useNow } from '../../hooks/useNow';
import { Button } from '../Button';
import { AdBanner } from '../discover/AdBanner';
import { WellbeingCard } from '../discover/WellbeingCard';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { SyncNotices } from '../sync/SyncNotices';
import { formatActSummary } from '../visits/formatActSummary';
import { DailyFeeFlag } from './DailyFeeFlag';
import { DayActions } from './DayActions';
import { EmptyRound } from './EmptyRound';
import { FinishedVisitCard } from './FinishedVisitCard';
import { OpenVisitCard } from './OpenVisitCard';
import { RoundCounters } from './RoundCounters';
import { RoundList } from './RoundList';

interface RoundProps {
  date: LocalDate;
  entries: RoundEntry[];
  getActLabel: (actCode: string) => string;
  /** Shown under the next visit, so that its button does not move when a reminder falls due. */
  children: ReactNode;
}

/** One day's round. The next visit comes first; finished ones are hidden until the round is over. */
export function Round({
  date,
  entries,
  getActLabel,
  children,
}: RoundProps): ReactElement {
  const { t } = useTranslation('round');
  const now = useNow();
  const [showsFinished, setShowsFinished] = useState(false);

  const today = getDatePart(now);
  const visits = entries.map(entry => entry.visit);
  const openEntries = entries.filter(({ visit }) => isVisitOpen(visit));
  const finishedCount = entries.length - openEntries.length;
  const validatedCount = visits.filter(
    ({ status }) => status === 'validated',
  ).length;
  const isOver = openEntries.length === 0;
  const nextEntry = date === today ? openEntries[0] : undefined;
  const listedEntries = showsFinished || isOver ? entries : openEntries;

  function renderEntry(entry: RoundEntry): ReactElement {
    const { visit } = entry;
    return isVisitOpen(visit) ? (
      <OpenVisitCard
        key={visit.id}
        entry={entry}
        actSummary={formatActSummary(visit, getActLabel)}
        isNext={entry === nextEntry}
        isLate={date === today && isVisitLate(visit, now)}
        isOnLaterDay={date > today}
      />
    ) : (
      <FinishedVisitCard entry={entry} />
    );
  }

  const header = (
    <Column gap="large">
      <RoundCounters entries={entries} />
      {nextEntry && (
        <Section title={t('nextVisit')}>{renderEntry(nextEntry)}</Section>
      )}
      {isOver && validatedCount > 0 && (
        <Notice tone="success" message={t('finished.all')} />
      )}
      <SyncNotices />
      {children}
      <DailyFeeFlag date={date} />
      {entries.length === 0 ? (
        <EmptyRound date={date} />
      ) : (
        <DayActions date={date} visits={visits} />
      )}
      {!isOver && finishedCount > 0 && (
        <Button
          variant="text"
          isCompact
          glyph={showsFinished ? ChevronUp : ChevronDown}
          label={
            showsFinished
              ? t('finished.hide')
              : t('finished.show', { count: finishedCount })
          }
          onPress={() => setShowsFinished(!showsFinished)}
        />
      )}
    </Column>
  );

  return (
    <RoundList
      entries={listedEntries.filter(entry => entry !== nextEntry)}
      renderEntry={renderEntry}
      scrollKey={nextEntry ? `${nextEntry.visit.id}:${validatedCount}` : date}
      header={header}
      footer={
        <Column>
          <WellbeingCard />
          <AdBanner />
        </Column>
      }
    />
  );
}
