import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryContent';
import { ReminderForm } from '../../components/reminders/ReminderForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';

export function ReminderFormScreen({
  route,
}: ScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation('reminders');
  const query = useQuery(
    getOptionalRecord<'reminder'>,
    'reminder',
    route.params?.reminderId,
  );
  if (query.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('form.text')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <ReminderForm reminder={query.data} />;
}
