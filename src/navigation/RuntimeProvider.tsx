import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext } from '../hooks/useRuntime';
import { createRuntime } from '../runtime/createRuntime';
import type { Runtime } from '../runtime/Runtime';
import type { Services } from '../services/Services';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const runtimePromise = createRuntime(services);
    runtimePromise.then(setRuntime);
    return () => {
      runtimePromise.then(startedRuntime => startedRuntime.close());
    };
  }, [services]);

  if (runtime === null) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
    </RuntimeContext>
  );
}
