import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findClockError } from '../../domain/syncStatus';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { RootNavigation } from '../../navigation/types';
import { Notice } from '../Notice';
import { ClockNotice } from './ClockNotice';

/** The sync faults that only the nurse can fix: refused records and a wrong date. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const { status, clockOffsetMs } = useSyncSummary();
  return (
    <>
      {status === 'needsAttention' && (
        <Notice
          tone="blocking"
          message={t('attention.notice')}
          action={{
            label: t('attention.review'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      {findClockError(clockOffsetMs) === 'date' && (
        <ClockNotice clockError="date" />
      )}
    </>
  );
}
