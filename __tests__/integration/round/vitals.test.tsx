import { screen } from '@testing-library/react-native';
import { saveVitalSigns } from '../../../src/actions/vitals/saveVitalSigns';
import { listVisitVitalSigns } from '../../../src/database/repositories/vitalSigns';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapTab } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
} from './arrangeRound';

const backend = setUpBackend();

async function openVisit(deviceState = {}) {
  const { app } = await openNewPractice(backend, deviceState);
  await addPatientInCare(app);
  await showScreens(app);
  await tapButton(/^Odette Marchand/);
  return app;
}

async function readValuesAfterRestart(app) {
  await killScreens(app);
  const [visit] = await listVisits(app);
  const signs = await listVisitVitalSigns(
    app.runtime.database.reader,
    visit.id,
  );
  return Object.fromEntries(signs.map(sign => [sign.type, sign.value]));
}

test('keeps a typed value when the app is killed', async () => {
  const app = await openVisit();

  await fillField('Temperature', '37,8');

  expect(await readValuesAfterRestart(app)).toEqual({ temp: 37.8 });
});

test('stores every reading of one dictation', async () => {
  const app = await openVisit({ dictatedText: 'tension 13 8, pouls 72' });

  await tapButton('Dictate');
  await screen.findByDisplayValue('72');

  expect(await readValuesAfterRestart(app)).toEqual({
    bp_sys: 130,
    bp_dia: 80,
    pulse: 72,
  });
});

test('flags an implausible value, and stores neither it nor its first digits', async () => {
  const app = await openVisit();

  await fillField('Pulse', '40');
  await fillField('Pulse', '400');

  expect(await screen.findByText('To confirm')).toBeOnTheScreen();
  expect(await readValuesAfterRestart(app)).toEqual({});
});

test('does not store an ambiguous dictation', async () => {
  const app = await openVisit({ dictatedText: 'tension 138' });

  await tapButton('Dictate');
  await screen.findByText(/are not saved yet/);

  expect(await readValuesAfterRestart(app)).toEqual({});
});

test('stores a flagged value once it is confirmed', async () => {
  const app = await openVisit({ dictatedText: 'pouls 260' });

  await tapButton('Dictate');
  await tapButton('Confirm');

  expect(await readValuesAfterRestart(app)).toEqual({ pulse: 260 });
});

test('shows the earlier value again when a misheard one is discarded', async () => {
  await openVisit({ dictatedText: 'pouls 400' });
  await fillField('Pulse', '72');

  await tapButton('Dictate');
  await tapButton('Discard');

  expect(await screen.findByDisplayValue('72')).toBeOnTheScreen();
});

test('removes a reading whose field is cleared', async () => {
  const app = await openVisit();
  await fillField('Pulse', '72');

  await fillField('Pulse', '');

  expect(await readValuesAfterRestart(app)).toEqual({});
});

test.each([
  [
    'a denied microphone',
    { deniedPermissions: ['microphone'] },
    /not allowed to use the microphone/,
  ],
  ['silence', { dictatedText: '' }, /No vitals were recognized/],
  [
    'speech without vitals',
    { dictatedText: 'la patiente a bien dormi' },
    /No vitals were recognized/,
  ],
])(
  'explains %s and leaves the fields editable',
  async (_, deviceState, notice) => {
    const app = await openVisit(deviceState);

    await tapButton('Dictate');
    await screen.findByText(notice);
    await fillField('Pulse', '64');

    expect(await readValuesAfterRestart(app)).toEqual({ pulse: 64 });
  },
);

test("lists a patient's blood pressures, latest first", async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app);
  for (const [date, systolic] of [
    ['2027-01-08', 150],
    ['2027-01-09', 135],
  ]) {
    const [visit] = await listVisits(app, date);
    await app.runtime.runAction(saveVitalSigns, visit.id, [
      { type: 'bp_sys', value: systolic, source: 'typed' },
      { type: 'bp_dia', value: 80, source: 'typed' },
    ]);
  }
  await showScreens(app);
  await tapTab('Patients');
  await tapButton(/Marchand/);
  await tapTab('Vitals');

  await tapButton(/^Blood pressure/);

  const values = await screen.findAllByText(/mmHg$/);
  expect(values.slice(-2).map(value => value.props.children)).toEqual([
    '135/80\u00a0mmHg',
    '150/80\u00a0mmHg',
  ]);
});
