import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderKind } from '../../api/schema';
import type { ReminderEntry } from '../../database/repositories/reminders';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { Section } from '../Section';
import { ReminderRow } from './ReminderRow';

const MAX_ROW_COUNT = 3;

/** Today marks each late visit and counts the rejections, so one row stands for all of a kind. */
const SUMMARIZED_KINDS: ReminderKind[] = ['late_visit', 'invoice_rejected'];

function selectShownEntries(entries: ReminderEntry[]): ReminderEntry[] {
  const summaryEntries = SUMMARIZED_KINDS.flatMap(
    kind => entries.find(({ reminder }) => reminder.kind === kind) ?? [],
  );
  const otherEntries = entries.filter(
    ({ reminder }) => !SUMMARIZED_KINDS.includes(reminder.kind),
  );
  return [...summaryEntries, ...otherEntries.reverse()].slice(0, MAX_ROW_COUNT);
}

/** The latest due reminders, for Today. */
export function DueReminders({
  entries,
}: {
  entries: ReminderEntry[];
}): ReactElement | null {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation<RootNavigation>();
  const shownEntries = selectShownEntries(entries);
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
