import { fireEvent, screen } from '@testing-library/react-native';
import { buildTreatment } from '../../../dev/factories/visits';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { addPerformedAct } from '../../../src/actions/visits/performedActs';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listRound } from '../../../src/database/repositories/round';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickDate,
  pickTime,
  tapButton,
  tapControl,
} from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
  TODAY,
} from './arrangeRound';

const backend = setUpBackend();

async function planVisit(fields) {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, fields);
  const [visit] = await listVisits(app);
  return { app, visit };
}

async function openVisit(app) {
  await showScreens(app);
  fireEvent.press(await screen.findByText('Odette Marchand'));
}

const findTicked = name =>
  screen.findByRole('checkbox', { name, checked: true });

test('killing the app during a visit loses no entry', async () => {
  const { app } = await planVisit({
    prescription: { treatments: [buildTreatment()] },
  });
  app.device.setState({ isOnline: false });
  await openVisit(app);
  await tapControl('checkbox', 'SC injection');
  await tapControl('checkbox', /Lovenox/);
  await tapControl('switch', 'Urgent call');
  await pickTime('Time', '08:40');
  await tapButton('Add travel');
  await fillField('Round trip', '12,5');
  await tapButton('Save');
  await screen.findByText(/12.5\skm/);
  await tapButton('Note on this visit');
  await fillField('Note', 'Hématome à gauche');
  await screen.findByText('Hématome à gauche');

  await killScreens(app);

  expect(await listVisits(app)).toMatchObject([
    {
      status: 'done',
      performedActs: [{ actCode: 'sc_injection' }],
      givenTreatments: [{ drug: 'Lovenox', dose: '4000 UI' }],
      isUrgent: true,
      performedAt: '2027-01-08T08:40',
      travel: { zone: 'plain', roundTripKm: 12.5 },
      note: 'Hématome à gauche',
    },
  ]);
});

test('resumes an interrupted visit from Today', async () => {
  const { app } = await planVisit();
  await openVisit(app);
  await tapButton('All done');
  await findTicked('SC injection');
  await killScreens(app);

  await showScreens(app);
  await tapButton('Resume the visit');

  expect(await findTicked('SC injection')).toBeOnTheScreen();
});

test('a double tap on an act performs it once', async () => {
  const { app } = await planVisit();
  await openVisit(app);
  const checkbox = await screen.findByRole('checkbox', {
    name: 'SC injection',
  });

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await tapButton('Validate care');
  await tapButton('Send');

  expect(await screen.findByLabelText('Earnings, €4.70')).toBeOnTheScreen();
});

test('a treatment to give opens the visit, with the allergies', async () => {
  const { app } = await planVisit({
    allergies: 'Pénicilline',
    prescription: { treatments: [buildTreatment()] },
  });
  await showScreens(app);

  await tapButton('Done as planned');

  await screen.findByRole('checkbox', { name: /Lovenox/, checked: false });
  expect(screen.getByText('Pénicilline')).toBeOnTheScreen();
});

test('a wrong distance is explained and stays in its field', async () => {
  const { app } = await planVisit();
  await openVisit(app);

  await tapButton('Add travel');
  await fillField('Round trip', '1200');
  await tapButton('Save');

  await screen.findByText('Enter 999 or less.');
  expect(screen.getByLabelText('Round trip')).toHaveDisplayValue('1200');
});

test('care dated another day is listed in the round of that day', async () => {
  const { app, visit } = await planVisit();
  await openVisit(app);

  await pickDate('Date', '07/01/2027');
  await screen.findByText('07/01/2027');

  await killScreens(app);
  expect(await listVisits(app)).toEqual([]);
  expect(await listVisits(app, '2027-01-07')).toMatchObject([{ id: visit.id }]);
});

test('an act added to a validated visit joins the same draft', async () => {
  const { app, visit } = await planVisit();
  const invoiceId = await app.runtime.runAction(validateAsPlanned, visit.id);
  await openVisit(app);

  await tapButton('Add an act');
  await tapControl('checkbox', /Venous blood draw/);
  await tapButton('Validate care');
  await screen.findByText('Total');

  await killScreens(app);
  expect(await listRound(app.runtime.database.reader, TODAY)).toMatchObject([
    {
      visit: { invoiceId },
      lines: [{ amountCents: 503 }, { amountCents: 335 }],
    },
  ]);
});

describe('a visit whose invoice is queued', () => {
  async function queueVisit() {
    const { app, visit } = await planVisit();
    app.device.setState({ isOnline: false });
    await app.runtime.runAction(
      queueInvoice,
      await app.runtime.runAction(validateAsPlanned, visit.id),
    );
    return { app, visit };
  }

  test('shows a link to its claim instead of the checklist', async () => {
    const { app } = await queueVisit();

    await openVisit(app);

    await screen.findByRole('button', { name: 'View the claim' });
    expect(screen.queryAllByRole('checkbox').length).toBe(0);
  });

  test('refuses a new act', async () => {
    const { app, visit } = await queueVisit();

    await expect(
      app.runtime.runAction(addPerformedAct, visit.id, 'blood_draw'),
    ).rejects.toThrow('visit:frozen');
  });
});
