import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterPills } from '../../components/FilterPills';
import { PagedList } from '../../components/PagedList';
import { NotificationPrompt } from '../../components/reminders/NotificationPrompt';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listReminders } from '../../database/repositories/reminders';
import type { ReminderFilter } from '../../database/repositories/reminders';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

const STATES: ReminderFilter['state'][] = ['open', 'done'];

export function RemindersScreen({
  navigation,
}: ScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders');
  const [state, setState] = useState<ReminderFilter['state']>('open');
  const query = usePagedQuery(listReminders, { state, now: useNow() });

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('title')}>
          <FilterPills
            options={STATES.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={state}
            onChange={setState}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t('add')}
          glyph={Plus}
          onPress={() => navigation.navigate('ReminderForm')}
        />
      }
    >
      <PagedList
        query={query}
        header={<NotificationPrompt explainsDenial />}
        renderItem={entry => (
          <Card>
            <ReminderRow entry={entry} />
          </Card>
        )}
        emptyState={
          <EmptyState
            glyph={Bell}
            title={t(`empty.${state}.title`)}
            message={t(`empty.${state}.message`)}
          />
        }
      />
    </Screen>
  );
}
