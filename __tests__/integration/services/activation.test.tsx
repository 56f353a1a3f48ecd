import { fireEvent, screen } from '@testing-library/react-native';
import { createExpense } from '../../../src/actions/accounting/expenses';
import { setServiceActive } from '../../../src/actions/optionalServices/setServiceActive';
import { planTeleconsultation } from '../../../src/actions/teleconsultation/planTeleconsultation';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapTab } from '../harness/gestures';
import {
  addPatientInCare,
  listVisits,
  openNewPractice,
  TODAY,
} from '../round/arrangeRound';
import { openPracticeWithService, showService } from './serviceSteps';

const backend = setUpBackend();

describe.each([
  ['accounting', /^Accounting/, 'Export the year'],
  ['tour_optimizer', /^Tour optimizer/, 'No visits to reorder'],
  ['teleconsultation', /^Teleconsultation/, 'Plan a teleconsultation'],
])('%s', (service, menuName, screenText) => {
  test('is absent from More while only the other services are on', async () => {
    const otherService =
      service === 'accounting' ? 'teleconsultation' : 'accounting';
    const { app } = await openPracticeWithService(backend, otherService);
    await showScreens(app);

    await tapTab(/^More/);

    await screen.findByRole('button', {
      name: new RegExp(`^${otherService}`, 'i'),
    });
    expect(screen.queryByRole('button', { name: menuName })).toBeNull();
  });

  test('closes when another phone switches it off', async () => {
    const { app, nurse } = await openPracticeWithService(backend, service);
    await app.runtime.sync.synchronize();
    const { runtime } = await openApp(nurse);
    await showService(app, menuName);
    await screen.findByText(screenText);

    await runtime.runAction(setServiceActive, service, false);

    expect(await screen.findByText('This service is off')).toBeOnTheScreen();
    expect(screen.queryByText(screenText)).toBeNull();
  });
});

test('Today offers no optimization while the optimizer is off', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, { times: ['09:00', '18:00'] });

  await showScreens(app);

  await screen.findAllByText('Odette Marchand');
  expect(screen.queryByText('Optimize the round')).toBeNull();
});

test.each([
  ['tour_optimizer', 'Locate this home', 'Dr Vasseur'],
  ['teleconsultation', 'Dr Vasseur', 'Locate this home'],
])(
  'Visit shows the card of %s alone while the other services are off',
  async (service, shownText, hiddenText) => {
    const { app } = await openPracticeWithService(backend, service);
    const patient = await addPatientInCare(app, { coordinates: null });
    const [visit] = await listVisits(app);
    await app.runtime.runAction(planTeleconsultation, patient.id, {
      actCode: 'teleconsultation_with_care',
      careVisitId: visit.id,
      doctorName: 'Dr Vasseur',
      videoUrl: 'https://visio.example.org/a1',
    });
    await showScreens(app);

    fireEvent.press(await screen.findByText(/^SC injection/));

    await screen.findByText(shownText);
    expect(screen.queryByText(hiddenText)).toBeNull();
  },
);

test('a service that was switched off still has its data, on a new phone too', async () => {
  const { app, nurse } = await openPracticeWithService(backend, 'accounting');
  await app.runtime.runAction(createExpense, {
    category: 'vehicle',
    label: 'Fuel',
    amountCents: 6840,
    spentOn: TODAY,
  });
  await app.runtime.runAction(setServiceActive, 'accounting', false);
  await app.runtime.sync.synchronize();
  const newApp = await openApp(nurse);

  await newApp.runtime.runAction(setServiceActive, 'accounting', true);
  await showService(newApp, /^Accounting/);

  expect(await screen.findByText('-€68.40')).toBeOnTheScreen();
});
