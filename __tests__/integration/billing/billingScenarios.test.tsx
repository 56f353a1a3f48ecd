import { act, screen } from '@testing-library/react-native';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  expectTotal,
  prescribeCare,
  reviewNextVisit,
  sendBill,
} from './billingSteps';

const backend = setUpBackend();

const openAppAt = async now => openApp(await signUpNurse(backend.url), { now });

test('a dependent diabetic seen three times on a Sunday is billed one daily fee', async () => {
  const app = await openAppAt('2027-01-10T08:30');
  const times = ['08:30', '12:30', '18:00'];
  await prescribeCare(
    app,
    {
      daily_fee_heavy: times,
      glucose_monitoring: times,
      insulin_injection: times,
    },
    {
      patient: { usualTravel: { zone: 'urban', roundTripKm: 0 } },
      prescription: { requiresDailyCare: true },
    },
  );
  await showScreens(app);

  // BSC 28.70, then on each visit two AMX at 1.68, Sunday 8.50 and IFI 2.75.
  await reviewNextVisit();
  await expectTotal('€43.31');
  await sendBill('1 of 3');

  await reviewNextVisit();
  await expectTotal('€14.61');
  await sendBill('2 of 3');

  await reviewNextVisit();
  await expectTotal('€14.61');
  expect(screen.getByText(/The day’s fee is already billed/)).toBeOnTheScreen();
  await sendBill('3 of 3');

  expect(await screen.findByText('€72.53')).toBeOnTheScreen();
});

test('a couple at one address is billed one trip, on the dependent patient', async () => {
  const app = await openAppAt('2027-01-08T09:00');
  const household = {
    householdId: createId(),
    usualTravel: { zone: 'plain', roundTripKm: 12 },
  };
  await prescribeCare(app, { enema: ['09:00'] }, { patient: household });
  await prescribeCare(
    app,
    { daily_fee_light: ['09:15'] },
    { patient: { ...household, firstName: 'Lucien' } },
  );
  await showScreens(app);

  await reviewNextVisit();
  await expectTotal('€10.05');
  expect(
    screen.getByText(/Another visit to this household will bill the trip/),
  ).toBeOnTheScreen();
  await sendBill('1 of 2');

  // BSA 13.00, IFI 2.75 and 8 km at 0.35.
  await reviewNextVisit();
  await expectTotal('€18.55');
});

test('a prescription that spans a tariff change is billed at the rate of each day', async () => {
  const app = await openAppAt('2026-11-05T09:00');
  await prescribeCare(app, { stoma_dressing: ['09:00'] });
  await showScreens(app);

  await reviewNextVisit();
  await expectTotal('€9.45');
  await sendBill('1 of 1');

  act(() => setFakeTime(app.device, '2026-11-06T09:00'));
  await reviewNextVisit();
  await expectTotal('€10.05');
});
