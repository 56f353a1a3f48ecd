import { useState } from 'react';
import type { ReactElement } from 'react';
import { KNOWN_REJECT_CODES } from '../../../src/domain/claims/rejectCodes';
import type { Insurer, Submission } from '../../gateway/contract';
import { Select } from './inputs';
import type { RunGatewayCommand } from './useGateway';

const PARTIAL_CENTS = 100;
const UNKNOWN_NUMBER = 999_999;
const UNLISTED_REJECTION = {
  rejectCode: 'R12',
  rejectText: 'Droits fermés à la date des soins',
};
const REJECT_CODES = [
  ...KNOWN_REJECT_CODES.map(
    code => `${code.slice(0, 4)} ${code.slice(4)}`,
  ).sort(),
  UNLISTED_REJECTION.rejectCode,
];

interface PayerControlsProps {
  submissions: Submission[];
  runCommand: RunGatewayCommand;
}

/** Makes a payer act on the selected claims. Paying several claims makes one grouped transfer. */
export function PayerControls({
  submissions,
  runCommand,
}: PayerControlsProps): ReactElement {
  const [payer, setPayer] = useState<Insurer>('fund');
  const [rejectCode, setRejectCode] = useState('0460 051');
  const [firstSubmission] = submissions;
  if (firstSubmission === undefined) {
    return (
      <p>
        A claim is acknowledged after two minutes and paid after five. Tick
        claims to answer them yourself.
      </p>
    );
  }

  const { nurseId, patient } = firstSubmission;
  const { ssn, fundScheme } = patient;
  const selection = {
    payer,
    invoiceIds: submissions.map(submission => submission.invoiceId),
  };
  const rejection =
    rejectCode === UNLISTED_REJECTION.rejectCode
      ? UNLISTED_REJECTION
      : { rejectCode };
  const commands: Record<string, () => Promise<void>> = {
    Acknowledge: () => runCommand('acknowledgeClaims', selection),
    'Reject with this code': () =>
      runCommand('rejectClaims', { ...selection, ...rejection }),
    'Pay in full, in one transfer': () => runCommand('payClaims', selection),
    'Pay €1 only': () =>
      runCommand('payClaims', { ...selection, amountCents: PARTIAL_CENTS }),
    'Take €1 back': () =>
      runCommand('payClaims', { ...selection, amountCents: -PARTIAL_CENTS }),
    'Pay €1 for an unknown number': () =>
      runCommand('emitRemittance', {
        nurseId,
        payer,
        items: [
          { number: UNKNOWN_NUMBER, revision: 1, amountCents: PARTIAL_CENTS },
        ],
      }),
    [`Switch the exemption of ${patient.lastName}`]: () =>
      runCommand('setRights', {
        ssn,
        fund: {
          fundCode: patient.fundCode ?? '016910000',
          fundScheme,
          fullExemption: !patient.fullExemption,
        },
      }),
    [`Change the insurer of ${patient.lastName}`]: () =>
      runCommand('setRights', {
        ssn,
        complementary: { complementaryId: '75500017', memberNo: 'B4471902' },
      }),
  };

  return (
    <>
      <Select
        label="Payer"
        options={['fund', 'complementary']}
        value={payer}
        onChange={setPayer}
      />
      <Select
        label="Reject code"
        options={REJECT_CODES}
        value={rejectCode}
        onChange={setRejectCode}
      />
      {Object.entries(commands).map(([label, onClick]) => (
        <button key={label} onClick={onClick}>
          {label}
        </button>
      ))}
    </>
  );
}
