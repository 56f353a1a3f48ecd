import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../components/FallbackScreen';
import { ReminderForm } from '../../components/reminders/ReminderForm';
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
    return <FallbackScreen title={t('form.text')} query={query} />;
  }
  return <ReminderForm reminder={query.data} />;
}
