import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../Notice';

/** True on a new phone, until its first sync has brought every payment. */
export function useIsHistoryPartial(): boolean {
  return useStore(
    useRuntime().sync.store,
    state => !state.isWorkingSetComplete || state.firstSyncProgress !== null,
  );
}

export function PartialHistoryNotice(): ReactElement | null {
  const { t } = useTranslation('accounting');
  return useIsHistoryPartial() ? (
    <Notice tone="advisory" message={t('partialHistory')} />
  ) : null;
}
