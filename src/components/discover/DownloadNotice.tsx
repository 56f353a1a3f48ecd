import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Shown above cached items when they could not be refreshed. */
export function DownloadNotice({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  return (
    <Notice
      tone="advisory"
      glyph={CloudOff}
      message={t('refreshFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
