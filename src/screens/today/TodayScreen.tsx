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
import { UnvalidatedVisitsFlag } from '../../components/today/UnvalidatedVisitsFlag';
import { listDueReminders } from '../../database/repositories/reminders';
import { listRound } from '../../database/repositories/round';
import { getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { TabScreenProps } from '../../navigation/types';

export function TodayScreen({
  route,
  navigation,
}: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('round');
  const now = useNow();
  const today = getDatePart(now);
  const date = route.params?.date ?? today;
  const round = useQuery(listRound, date);
  const dueReminders = useQuery(listDueReminders, now).data ?? [];
  const visits = (round.data ?? []).map(entry => entry.visit);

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
        <Round date={date} entries={round.data}>
          {date === today && (
            <>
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
