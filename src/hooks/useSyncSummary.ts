import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Glyph } from '../components/Icon';
import { getSyncStatus } from '../domain/syncStatus';
import type { SyncStatus } from '../domain/syncStatus';
import type { SyncState } from '../store/syncStore';
import type { Tone } from '../theme/colors';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

interface Appearance {
  glyph: Glyph;
  tone: Tone;
}

const APPEARANCES: Record<SyncStatus, Appearance> = {
  needsAttention: { glyph: TriangleAlert, tone: 'blocking' },
  offline: { glyph: CloudOff, tone: 'advisory' },
  failed: { glyph: CloudAlert, tone: 'advisory' },
  downloading: { glyph: CloudDownload, tone: 'info' },
  waiting: { glyph: CloudUpload, tone: 'primary' },
  connecting: { glyph: RefreshCw, tone: 'primary' },
  upToDate: { glyph: CloudCheck, tone: 'success' },
};

interface SyncSummary extends SyncState, Appearance {
  status: SyncStatus;
  title: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const state = useStore(useRuntime().sync.store);
  const status = getSyncStatus({ ...state, isOnline: useIsOnline() });
  const title = t(`titles.${status}`, {
    count: state.attentionCount || state.pendingCount,
    percent: Math.floor((state.firstSyncProgress ?? 0) * 100),
  });
  return { ...state, ...APPEARANCES[status], status, title };
}
