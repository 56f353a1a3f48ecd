import { useCallback, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LogoCover } from '../components/account/LogoCover';
import { RestartRuntimeContext } from '../hooks/useRestartRuntime';
import type { RestartRuntime } from '../hooks/useRestartRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { createRuntime } from '../runtime/createRuntime';
import type { Runtime } from '../runtime/Runtime';
import { StartFailureScreen } from '../screens/auth/StartFailureScreen';
import type { Services } from '../services/Services';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | 'starting' | 'failed'>(
    'starting',
  );
  // A new object starts a new runtime.
  const [startRequest, setStartRequest] = useState({
    shutDown: async () => {},
  });

  const restartRuntime = useCallback<RestartRuntime>(shutDown => {
    setRuntime('starting');
    setStartRequest({ shutDown });
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const starting = startRequest
      .shutDown()
      .then(() => createRuntime(services))
      .catch(() => null);
    starting.then(started => {
      if (isCurrent) {
        setRuntime(started ?? 'failed');
      }
    });
    return () => {
      isCurrent = false;
      starting.then(started => started?.close());
    };
  }, [services, startRequest]);

  if (runtime === 'starting') {
    return <LogoCover />;
  }
  if (runtime === 'failed') {
    return (
      <StartFailureScreen
        deviceInfo={services.deviceInfo}
        onRetry={() => restartRuntime(async () => {})}
      />
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <RestartRuntimeContext value={restartRuntime}>
        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
      </RestartRuntimeContext>
    </RuntimeContext>
  );
}
