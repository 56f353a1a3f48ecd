import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminder } from '../../api/schema';
import { QueryFallback } from '../../components/QueryContent';
import { ReminderForm } from '../../components/reminders/ReminderForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

async function findEditedReminder(reader: Reader, reminderId: string | undefined): Promise<Reminder | null> {
  return reminderId === undefined ? null : getRecord(reader, 'reminder', reminderId);
}

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation('reminders');
  const query = useQuery(findEditedReminder, route.params?.reminderId);
  if (query.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('form.text')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <ReminderForm reminder={query.data} />;
}
