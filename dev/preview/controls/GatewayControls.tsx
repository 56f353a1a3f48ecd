import { useState } from 'react';
import type { ReactElement } from 'react';
import { formatFullName } from '../../../src/utils/names';
import type { ReceivedClaim } from '../../gateway/gatewayState';
import { Checkbox, Select } from './inputs';
import { PayerControls } from './PayerControls';
import { useGateway } from './useGateway';

function describeClaim({ submission, shareStatuses }: ReceivedClaim): string {
  const statuses = Object.entries(shareStatuses).map(
    ([payer, status]) => `${payer} ${status}`,
  );
  return `No. ${submission.number}, ${formatFullName(submission.patient)}: ${statuses.join(', ')}`;
}

export function GatewayControls(): ReactElement {
  const { summary, runCommand } = useGateway();
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  if (summary === null) {
    return (
      <fieldset>
        <legend>Gateway</legend>
        <p>Connecting…</p>
      </fieldset>
    );
  }

  const { settings, claimCount, callCount, recentClaims } = summary;
  return (
    <fieldset>
      <legend>Gateway</legend>
      <p>
        Claims received: {claimCount}. Gateway calls: {callCount}.
      </p>
      <Select
        label="Availability"
        options={['up', 'down', 'unresponsive']}
        value={settings.availability}
        onChange={availability =>
          runCommand('updateSettings', { availability })
        }
      />
      <Checkbox
        label="Hold events"
        value={settings.holdsEvents}
        onChange={holdsEvents => runCommand('updateSettings', { holdsEvents })}
      />
      {settings.blockedInvoiceIds.length > 0 && (
        <button
          onClick={() =>
            runCommand('updateSettings', { blockedInvoiceIds: [] })
          }
        >
          Accept the seed’s queued claim
        </button>
      )}
      {recentClaims.map(claim => (
        <Checkbox
          key={claim.submission.invoiceId}
          label={describeClaim(claim)}
          value={selection[claim.submission.invoiceId] ?? false}
          onChange={isSelected =>
            setSelection({
              ...selection,
              [claim.submission.invoiceId]: isSelected,
            })
          }
        />
      ))}
      <PayerControls
        submissions={recentClaims
          .map(claim => claim.submission)
          .filter(({ invoiceId }) => selection[invoiceId])}
        runCommand={runCommand}
      />
    </fieldset>
  );
}
