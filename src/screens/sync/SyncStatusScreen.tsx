import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { AttentionCard } from '../../components/sync/AttentionCard';
import { ClockNotice } from '../../components/sync/ClockNotice';
import { listAttentionItems } from '../../database/repositories/attentionItems';
import { findClockError } from '../../domain/syncStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useTask } from '../../hooks/useTask';

function AttentionList(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Section title={t('attention.title')}>
      <QueryContent query={useQuery(listAttentionItems)}>
        {items =>
          items.map(item => <AttentionCard key={item.key} item={item} />)
        }
      </QueryContent>
    </Section>
  );
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDateTime, formatNumber } = useFormatters();
  const summary = useSyncSummary();
  const synchronize = useTask(useRuntime().sync.synchronize);
  const clockError = findClockError(summary.clockOffsetMs);

  return (
    <Screen
      header={<ScreenHeader title={t('screenTitle')} />}
      footer={
        <Button
          label={t('syncNow')}
          isLoading={synchronize.isRunning}
          onPress={synchronize.run}
        />
      }
    >
      <Card>
        <ListRow
          leading={
            <IconCircle glyph={summary.glyph} tone={summary.tone} size={48} />
          }
          title={summary.title}
          subtitle={t(`messages.${summary.status}`)}
        />
        {summary.firstSyncProgress !== null && (
          <ProgressBar
            label={t('progressLabel')}
            value={summary.firstSyncProgress}
            max={1}
          />
        )}
        <Divider />
        <DetailRow
          label={t('pendingLabel')}
          value={formatNumber(summary.pendingCount)}
        />
        <DetailRow
          label={t('lastSyncLabel')}
          value={
            summary.syncedAt === null
              ? t('never')
              : formatDateTime(summary.syncedAt)
          }
        />
      </Card>
      {clockError !== null && <ClockNotice clockError={clockError} />}
      {summary.attentionCount > 0 && <AttentionList />}
    </Screen>
  );
}
