import { screen } from '@testing-library/react-native';
import { loadTariffTable } from '../../../dev/loadTariffTable';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { getRecord } from '../../../src/database/readRecords';
import { listRound } from '../../../src/database/repositories/round';
import { openApp, restartApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapTab } from '../harness/gestures';
import { prescribeCare, reviewNextVisit } from './billingSteps';

const backend = setUpBackend();

const openPracticeAt = async postcode =>
  openApp(await signUpNurse(backend.url, { profile: { postcode } }));

test('Settings leads to the version in force and its rates, offline', async () => {
  const app = await openPracticeAt('69400');
  app.device.setState({ isOnline: false });
  await showScreens(app);

  await tapTab('More');
  await tapButton(/Settings/);
  await tapButton(/Tariff/);

  expect(await screen.findByText('€28.70')).toBeOnTheScreen();
  expect(screen.getByText('Version 2026-11-06')).toBeOnTheScreen();
});

test('an overseas nurse is told that no table covers her territory', async () => {
  const app = await openPracticeAt('97100');
  await prescribeCare(app, { enema: ['09:00'] });
  await showScreens(app);

  await reviewNextVisit();

  expect(
    screen.getByText(/No tariff table covers your territory yet/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a version published on the server scores the waiting drafts', async () => {
  const app = await openPracticeAt('97400');
  await prescribeCare(app, { enema: ['09:00'] });
  const [{ visit }] = await listRound(
    app.runtime.database.reader,
    '2027-01-08',
  );
  const invoiceId = await app.runtime.runAction(validateAsPlanned, visit.id);
  const table = {
    ...loadTariffTable('2027-01-08'),
    version: 'reunion-1',
    territory: '974',
  };
  table.ratesCents.AMI = 400;

  await (await createAgent(backend)).post('/agent/tariffs', table);
  await restartApp(app);
  await app.runtime.sync.synchronize();

  expect(
    await getRecord(app.runtime.database.reader, 'invoice', invoiceId),
  ).toMatchObject({ tariffVersion: 'reunion-1', totalCents: 1200 });
});
