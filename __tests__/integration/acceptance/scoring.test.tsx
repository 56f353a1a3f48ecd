import { screen } from '@testing-library/react-native';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { lightColors } from '../../../src/theme/colors';
import { expectTotal, prescribeCare } from '../billing/billingSteps';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { pickDate, tapButton } from '../harness/gestures';

const backend = setUpBackend();

async function tickPlannedActs() {
  await tapButton(/^(?!More actions).*Odette Marchand/);
  await tapButton('All done');
}

test('acceptance check 4: two acts of coefficients 3 and 1 at 3.15 show 9.45 and 1.58, total 11.03', async () => {
  const app = await openApp(await signUpNurse(backend.url), {
    now: '2026-10-05T09:00',
  });
  await prescribeCare(app, {
    stoma_dressing: ['09:00'],
    sc_injection: ['09:00'],
  });
  await showScreens(app);
  await tickPlannedActs();

  await tapButton('Validate care');

  await expectTotal('€11.03');
  expect(screen.getByText('AMI 3 × €3.15')).toBeOnTheScreen();
  expect(screen.getByText('€9.45')).toBeOnTheScreen();
  expect(screen.getByText('AMI 1 × €3.15 × 50%')).toBeOnTheScreen();
  expect(screen.getByText('€1.58')).toBeOnTheScreen();
});

test('acceptance check 5: a visit dated after the prescription ends shows a red error and disables Send', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  await prescribeCare(
    app,
    { enema: ['09:00'] },
    {
      prescription: {
        issuedOn: '2027-01-07',
        startOn: '2027-01-07',
        durationDays: 1,
      },
    },
  );
  await showScreens(app);
  await tapButton('Previous day');
  await screen.findByText('Done as planned');
  await tickPlannedActs();
  await pickDate('Date', '08/01/2027');

  await tapButton('Validate care');

  const error = await screen.findByRole('alert', {
    name: /outside the prescription’s dates: its last day was 07\/01\/2027/,
  });
  expect(error).toHaveStyle({ color: lightColors.blocking });
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
