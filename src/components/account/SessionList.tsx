import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceSession } from '../../api/schema';
import { useDeviceSessions } from '../../hooks/useDeviceSessions';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { describeError } from '../../localization/describeError';
import { showSuccessToast } from '../../utils/toasts';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { ListSkeleton } from '../ListSkeleton';
import { Notice } from '../Notice';
import { catchRefusal } from './catchRefusal';

interface SessionRowProps {
  session: DeviceSession;
  onRevoked: () => void;
}

function SessionRow({ session, onRevoked }: SessionRowProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useRuntime();
  const { formatDateTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceName = session.deviceName || t('sessions.unnamed');
  const revoke = useTask(async () => {
    // not_found means that the session has already ended.
    await catchRefusal(
      'not_found',
      () => api.delete(`/auth/sessions/${session.id}`),
      () => {},
    );
    showSuccessToast(t('sessions.revoked'));
    onRevoked();
  });

  if (session.isCurrent) {
    return (
      <ListRow
        leading={<IconCircle glyph={Smartphone} tone="success" />}
        title={deviceName}
        subtitle={t('sessions.current')}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconCircle glyph={Smartphone} />}
        title={deviceName}
        subtitle={t('sessions.lastSeen', {
          dateTime: formatDateTime(session.lastSeenAt),
        })}
        trailing={
          <IconButton
            glyph={LogOut}
            color="blocking"
            label={t('sessions.revokeLabel', { deviceName })}
            isDisabled={revoke.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('sessions.revokeTitle', { deviceName })}
          message={t('sessions.revokeMessage')}
          confirmLabel={t('sessions.revoke')}
          isDestructive
          onConfirm={revoke.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SessionList(): ReactElement {
  const { t, i18n } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const { data: sessions, error, retry } = useDeviceSessions();

  if (!isOnline) {
    return (
      <Notice tone="info" glyph={WifiOff} message={t('sessions.offline')} />
    );
  }
  if (error !== null) {
    return (
      <Notice
        tone="advisory"
        message={describeError(i18n, error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }
  if (sessions === undefined) {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <Card gap="large">
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} onRevoked={retry} />
      ))}
    </Card>
  );
}
