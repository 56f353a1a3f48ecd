import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderEntry } from '../../database/repositories/reminders';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { Section } from '../Section';
import { ReminderRow } from './ReminderRow';

const MAX_ROW_COUNT = 3;

/** The latest due reminders, for Today. One late visit stands for the others, whose cards are marked. */
export function DueReminders({
  entries,
}: {
  entries: ReminderEntry[];
}): ReactElement | null {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation<RootNavigation>();
  const isLateVisit = ({ reminder }: ReminderEntry): boolean =>
    reminder.kind === 'late_visit';
  const shownEntries = [
    ...entries.filter(isLateVisit).slice(0, 1),
    ...entries.filter(entry => !isLateVisit(entry)).reverse(),
  ].slice(0, MAX_ROW_COUNT);
  const hiddenCount = entries.length - shownEntries.length;
  const seeMore = {
    label: t('more', { count: hiddenCount }),
    onPress: () => navigation.navigate('Reminders'),
  };

  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('title')} action={hiddenCount > 0 ? seeMore : undefined}>
      <Card>
        {shownEntries.map(entry => (
          <ReminderRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </Section>
  );
}
