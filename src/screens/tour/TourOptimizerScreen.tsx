import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyTourMoves } from '../../actions/tour/tourMoves';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryFallback } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FollowingDaysCard } from '../../components/tour/FollowingDaysCard';
import { MissedWindowsNotice } from '../../components/tour/MissedWindowsNotice';
import { MissingPositions } from '../../components/tour/MissingPositions';
import { SavingsCard } from '../../components/tour/SavingsCard';
import { TourSection } from '../../components/tour/TourSection';
import { TourVisitSheet } from '../../components/tour/TourVisitSheet';
import { UndoTourNotice } from '../../components/tour/UndoTourNotice';
import {
  findTourDay,
  FOLLOWING_DAY_COUNT,
  listFollowingTours,
} from '../../database/repositories/tours';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { useTourProposals } from '../../hooks/useTourProposals';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';

/** Shorter than the day's own search, since there are up to twelve tours. */
const FOLLOWING_TOUR_TIME_LIMIT_MS = 400;

function TourOptimizer({
  date,
  header,
}: {
  date: LocalDate;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation('tour');
  const { runAction } = useRuntime();
  const now = useNow();
  const [includesFollowingDays, setIncludesFollowingDays] = useState(false);
  const [openVisitId, setOpenVisitId] = useState<string | null>(null);
  const dayQuery = useQuery(findTourDay, date, now);
  const followingQuery = useQuery(
    listFollowingTours,
    date,
    includesFollowingDays ? FOLLOWING_DAY_COUNT : 0,
    now,
  );
  const day = useTourProposals(dayQuery.data?.tours);
  const following = useTourProposals(
    followingQuery.data,
    FOLLOWING_TOUR_TIME_LIMIT_MS,
  );
  const followingProposals =
    includesFollowingDays && !following.isSearching
      ? following.proposals
      : undefined;
  const moves = [
    ...(day.proposals ?? []),
    ...(followingProposals ?? []),
  ].flatMap(proposal => proposal.moves);
  const isSearching = day.isSearching || following.isSearching;
  const apply = useTask(async () => {
    await runAction(applyTourMoves, moves);
    showSuccessToast(t('applied'));
  });

  if (!dayQuery.data || day.proposals === undefined) {
    return (
      <Screen header={header}>
        {dayQuery.data === null ? (
          <Notice tone="advisory" message={t('errors.noTariff')} />
        ) : (
          <QueryFallback query={dayQuery} />
        )}
      </Screen>
    );
  }
  const { tours, overdueCount } = dayQuery.data;
  return (
    <Screen
      header={header}
      footer={
        moves.length > 0 && (
          <Button
            label={t('apply')}
            isLoading={isSearching || apply.isRunning}
            onPress={apply.run}
          />
        )
      }
    >
      {day.proposals.length > 0 ? (
        <SavingsCard proposals={day.proposals} />
      ) : (
        <EmptyState
          glyph={Route}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
      <UndoTourNotice date={date} />
      <MissedWindowsNotice proposals={day.proposals} />
      {overdueCount > 0 && (
        <Notice
          tone="primary"
          message={t('overdue', { count: overdueCount })}
        />
      )}
      <FollowingDaysCard
        isIncluded={includesFollowingDays}
        onChange={setIncludesFollowingDays}
        proposals={followingProposals}
      />
      <MissingPositions tours={tours} />
      {day.proposals.map(proposal => (
        <TourSection
          key={proposal.tour.period}
          proposal={proposal}
          onOpenVisit={setOpenVisitId}
        />
      ))}
      {openVisitId !== null && (
        <TourVisitSheet
          visitId={openVisitId}
          onClose={() => setOpenVisitId(null)}
        />
      )}
    </Screen>
  );
}

export function TourOptimizerScreen({
  route,
  navigation,
}: ScreenProps<'TourOptimizer'>): ReactElement {
  const { t } = useTranslation(['tour', 'round']);
  const { formatLongDate } = useFormatters();
  const { date } = route.params;
  const header = (
    <ScreenHeader
      title={t('title')}
      trailing={
        <IconButton
          glyph={SlidersHorizontal}
          label={t('settings.title')}
          onPress={() => navigation.navigate('TourSettings')}
        />
      }
    >
      <PeriodStepper
        title={formatLongDate(date)}
        previousLabel={t('round:date.previous')}
        nextLabel={t('round:date.next')}
        onStep={step =>
          navigation.setParams({ date: addLocalDays(date, step) })
        }
      />
    </ScreenHeader>
  );
  // The key discards the previous day's proposals.
  return <TourOptimizer key={date} date={date} header={header} />;
}
