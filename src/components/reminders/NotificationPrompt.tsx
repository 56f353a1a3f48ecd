import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../Notice';

interface NotificationPromptProps {
  /** Also explains a refusal, and leads to the system settings. */
  explainsDenial?: boolean;
}

/** Says what notifications are for before the system asks, because the system asks only once. */
export function NotificationPrompt({
  explainsDenial,
}: NotificationPromptProps): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { linkOpener } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const request = useTask(requestPermission);
  const openSettings = useTask(() => linkOpener.openAppSettings());

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="info"
        glyph={BellRing}
        message={t('permission.ask')}
        action={{ label: t('permission.allow'), onPress: request.run }}
      />
    );
  }
  if (permission === 'denied' && explainsDenial) {
    return (
      <Notice
        tone="primary"
        glyph={BellOff}
        message={t('permission.denied')}
        action={{
          label: t('common:actions.openSettings'),
          onPress: openSettings.run,
        }}
      />
    );
  }
  return null;
}
