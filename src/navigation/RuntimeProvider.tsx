import { useEffect, useReducer, useState } from 'react';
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
  const [startCount, startRuntime] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    let isCurrent = true;
    setRuntime('starting');
    const starting = createRuntime(services).catch(() => null);
    starting.then(started => {
      if (isCurrent) {
        setRuntime(started ?? 'failed');
      }
    });
    return () => {
      isCurrent = false;
      starting.then(started => started?.close());
    };
  }, [services, startCount]);

  if (runtime === 'starting') {
    return <LogoCover />;
  }
  if (runtime === 'failed') {
    return (
      <StartFailureScreen
        deviceInfo={services.deviceInfo}
        onRetry={startRuntime}
      />
    );
  }

  const restartRuntime: RestartRuntime = shutDown => {
    setRuntime('starting');
    shutDown(runtime).then(startRuntime, () => setRuntime('failed'));
  };
  return (
    <RuntimeContext value={runtime}>
      <RestartRuntimeContext value={restartRuntime}>
        <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
      </RestartRuntimeContext>
    </RuntimeContext>
  );
}
