import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { PlainHeader } from '../../components/account/PlainHeader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { createI18n } from '../../localization/createI18n';
import { getDeviceLanguage } from '../../localization/language';
import type { DeviceInfo } from '../../services/DeviceInfo';

interface StartFailureScreenProps {
  deviceInfo: DeviceInfo;
  onRetry: () => void;
}

/** Shown when there is no runtime, so it reads no storage and follows the phone's language. */
export function StartFailureScreen({
  deviceInfo,
  onRetry,
}: StartFailureScreenProps): ReactElement {
  const [{ t }] = useState(() => createI18n(getDeviceLanguage(deviceInfo)));
  return (
    <Screen header={<PlainHeader />}>
      <EmptyState
        glyph={TriangleAlert}
        tone="blocking"
        title={t('states.startFailedTitle')}
        message={t('states.startFailedMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
