import type { ReactElement } from 'react';
import { setCardMode } from '../../actions/cardReader/setCardMode';
import type { Invoice } from '../../api/schema';
import { useRuntime } from '../../hooks/useRuntime';
import { CardModePanel } from './CardModePanel';

/** Shows a stored invoice's mode, and puts a draft in card mode when its patient's card is read. */
export function InvoiceCardMode({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const { runAction } = useRuntime();
  return (
    <CardModePanel
      key={invoice.id}
      patientSsn={invoice.patient.ssn}
      mode={invoice.mode}
      isReadOnly={invoice.status !== 'draft'}
      onPatientCardRead={holders => runAction(setCardMode, invoice.id, holders)}
    />
  );
}
