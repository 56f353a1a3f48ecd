import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryContent';
import { DueReminders } from '../../components/reminders/DueReminders';
import { NotificationPrompt } from '../../components/reminders/NotificationPrompt';
import { Screen, screenContentStyle } from '../../components/Screen';
import { DateSwitcher } from '../../components/today/DateSwitcher';
import { Round } from '../../components/today/Round';
import { TodayHeader } from '../../components/today/TodayHeader';
import { UnfinishedQuickBillFlag } from '../../components/today/UnfinishedQuickBillFlag';
import { UnvalidatedVisitsFlag } from '../../components/today/UnvalidatedVisitsFlag';
import { listDueReminders } from '../../database/repositories/reminders';
import { listRound } from '../../database/repositories/round';
import type { RoundEntry } from '../../database/repositories/round';
import type { Reader } from '../../database/schema';
import { getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { TabScreenProps } from '../../navigation/types';

/** The previous result stays on screen while another date loads, so it carries its own date. */
async function getDatedRound(
  reader: Reader,
  date: LocalDate,
): Promise<{ date: LocalDate; entries: RoundEntry[] }> {
  return { date, entries: await listRound(reader, date) };
}

export function TodayScreen({
  route,
  navigation,
}: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('round');
  const now = useNow();
  const today = getDatePart(now);
  const date = route.params?.date ?? today;
  // Loaded beside the round, so that its cards do not first render without their acts.
  const { getActLabel } = useActCatalogue();
  const round = useQuery(getDatedRound, date);
  const dueReminders = useQuery(listDueReminders, now).data ?? [];
  const visits = (round.data?.entries ?? []).map(entry => entry.visit);

  // Without a date parameter, the screen follows the clock past midnight.
  function selectDate(newDate: LocalDate): void {
    navigation.setParams({ date: newDate === today ? undefined : newDate });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TodayHeader dueReminderCount={dueReminders.length}>
          <DateSwitcher date={date} visits={visits} onChange={selectDate} />
          {date !== today && (
            <Button
              variant="secondary"
              isCompact
              label={t('date.backToToday')}
              onPress={() => selectDate(today)}
            />
          )}
        </TodayHeader>
      }
    >
      {round.data === undefined ? (
        <View style={screenContentStyle}>
          <QueryFallback query={round} />
        </View>
      ) : (
        <Round {...round.data} getActLabel={getActLabel}>
          {round.data.date === today && (
            <>
              <UnfinishedQuickBillFlag />
              <DueReminders entries={dueReminders} />
              <UnvalidatedVisitsFlag onSelectDate={selectDate} />
              {visits.length > 0 && <NotificationPrompt />}
            </>
          )}
        </Round>
      )}
    </Screen>
  );
}
