import { useEffect, useState } from 'react';
import type { GatewaySummary } from '../../gateway/createControlsRouter';
import type { GatewayCommands } from '../../gateway/createGatewayCommands';

const CONTROLS_URL = '/gateway/controls';
const POLL_INTERVAL_MS = 1000;

export type RunGatewayCommand = <Name extends keyof GatewayCommands>(
  name: Name,
  argument: Parameters<GatewayCommands[Name]>[0],
) => Promise<void>;

async function fetchSummary(
  path: string,
  options?: RequestInit,
): Promise<GatewaySummary | null> {
  const response = await fetch(`${CONTROLS_URL}/${path}`, options).catch(
    () => null,
  );
  return response?.ok ? response.json() : null;
}

/** summary is null while the fake gateway cannot be reached. */
export function useGateway(): {
  summary: GatewaySummary | null;
  runCommand: RunGatewayCommand;
} {
  const [summary, setSummary] = useState<GatewaySummary | null>(null);

  useEffect(() => {
    const refreshSummary = async (): Promise<void> =>
      setSummary(await fetchSummary('summary'));
    const interval = setInterval(refreshSummary, POLL_INTERVAL_MS);
    refreshSummary();
    return () => clearInterval(interval);
  }, []);

  return {
    summary,
    async runCommand(name, argument) {
      const headers = { 'Content-Type': 'application/json' };
      setSummary(
        await fetchSummary(name, {
          method: 'POST',
          headers,
          body: JSON.stringify(argument),
        }),
      );
    },
  };
}
