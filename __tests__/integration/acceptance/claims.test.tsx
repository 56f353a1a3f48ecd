import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  openSentClaim,
  showClaimDetail,
  showClaimsTab,
} from '../claims/claimFixtures';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';

const backend = setUpBackend();

test('acceptance check 7: a rejected claim shows its code, returns to Draft under its number, and is paid once corrected', async () => {
  const { app, nurse, invoiceIds } = await openSentClaim(backend);
  backend.gateway.rejectClaims({ invoiceIds, rejectCode: '0460 051' });

  await showClaimsTab(app, 'Rejected');
  await tapButton(/0460 051/);
  await tapButton('Correct and resend');
  await fillField('Prescriber ID', '691000012');
  await tapButton('Save');
  await screen.findByText('Prescription saved');
  screen.unmount();

  await showClaimsTab(app, 'Draft');
  await tapButton(/No\.\s1 /);
  await tapButton('Send');
  await waitUntil(
    'revision 2 is at the gateway',
    () => backend.gateway.countCalls(nurse.id) === 2,
  );
  backend.gateway.payClaims({ invoiceIds, paidOn: '2027-01-12' });
  screen.unmount();

  await showClaimDetail(app, 'Paid');
  expect(
    await screen.findByText('€10.05 received · 12/01/2027'),
  ).toBeOnTheScreen();
  expect(backend.gateway.listSubmissions(nurse.id)[1]).toMatchObject({
    number: 1,
    revision: 2,
    prescriptions: [{ prescriberId: '691000012' }],
  });
});

test('acceptance check 8: a remittance makes the claim Paid, with its amount and date', async () => {
  const { app, invoiceIds } = await openSentClaim(backend, {
    fullExemption: true,
  });
  await showClaimDetail(app, 'Sent');
  await screen.findByText('Timeline');

  backend.gateway.payClaims({ invoiceIds, paidOn: '2027-01-12' });

  expect(await screen.findByText('Paid €10.05')).toBeOnTheScreen();
  expect(
    screen.getByText('Bank transfer of 12/01/2027 · Fund'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});
