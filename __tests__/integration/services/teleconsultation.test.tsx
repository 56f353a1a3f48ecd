import { screen } from '@testing-library/react-native';
import { buildPatient } from '../../../dev/factories/patients';
import { buildTreatment } from '../../../dev/factories/visits';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { setServiceActive } from '../../../src/actions/optionalServices/setServiceActive';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { resumeCare } from '../../../src/actions/prescriptions/resumeCare';
import { suspendCare } from '../../../src/actions/prescriptions/suspendCare';
import { cancelTeleconsultation } from '../../../src/actions/teleconsultation/cancelTeleconsultation';
import { planTeleconsultation } from '../../../src/actions/teleconsultation/planTeleconsultation';
import { moveVisit } from '../../../src/actions/visits/moveVisit';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { findProfile } from '../../../src/database/repositories/profiles';
import { listUpcomingAlerts } from '../../../src/database/repositories/reminders';
import { getRoundEntry } from '../../../src/database/repositories/round';
import { getTeleconsultationEntry } from '../../../src/database/repositories/teleconsultations';
import { insertRecords } from '../../../src/database/writeRecords';
import { sumAmounts } from '../../../src/domain/claims/balances';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { getInvoice } from '../claims/claimFixtures';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickTime,
  tapButton,
  tapControl,
} from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  waitForSubmissions,
} from '../round/arrangeRound';
import {
  openPracticeWithService,
  showService,
  waitForSharedFile,
} from './serviceSteps';

const backend = setUpBackend();

/** Odette Marchand has an injection at 09:00, and by default a teleconsultation at home at 15:00. */
async function openPlannedTeleconsultation(
  actCode = 'teleconsultation_at_home',
  patientFields = {},
) {
  const { app } = await openPracticeWithService(backend, 'teleconsultation');
  const patient = await addPatientInCare(app, patientFields);
  const [careVisit] = await listVisits(app);
  const id = await app.runtime.runAction(planTeleconsultation, patient.id, {
    actCode,
    plannedAt: '2027-01-08T15:00',
    careVisitId: careVisit.id,
    doctorName: 'Dr Vasseur',
    videoUrl: 'https://visio.example.org/a1',
  });
  return {
    app,
    ...(await getTeleconsultationEntry(app.runtime.database.reader, id)),
  };
}

async function showWithConsent(app) {
  await showService(app, /^Teleconsultation/);
  await tapButton(/Dr Vasseur/);
  await tapControl('switch', 'Patient’s consent');
  await screen.findByText(/^Obtained on 08\/01\/2027/);
}

async function billAsPlanned(app, visitId) {
  const invoiceId = await app.runtime.runAction(validateAsPlanned, visitId);
  return (await getInvoice(app, invoiceId)).lines;
}

async function listAlertTimes({ runtime }) {
  const alerts = await listUpcomingAlerts(
    runtime.database.reader,
    '2027-01-08T09:00',
  );
  return alerts
    .filter(({ kind }) => kind === 'teleconsultation')
    .map(({ fireAt }) => fireAt);
}

test('a planned teleconsultation joins the round', async () => {
  const { app } = await openPracticeWithService(backend, 'teleconsultation');
  await app.runtime.runAction(createPatient, buildPatient());
  await showService(app, /^Teleconsultation/);

  await tapButton('Plan a teleconsultation');
  await tapControl('radio', /Marchand/);
  await pickTime('Time', '15:00');
  await fillField('Doctor', 'Dr Vasseur');
  await fillField('Video link', 'visio.example.org/a1');
  await tapButton('Add to the round');

  await screen.findByText('08/01/2027 15:00 · Dr Vasseur');
  await killScreens(app);
  expect(await listVisits(app)).toMatchObject([
    {
      plannedAt: '2027-01-08T15:00',
      plannedActs: [
        { actCode: 'teleconsultation_at_home', prescriptionId: null },
      ],
    },
  ]);
});

test('its reminder follows the visit when it moves', async () => {
  const { app, visitId } = await openPlannedTeleconsultation();

  await app.runtime.runAction(moveVisit, visitId, '2027-01-08T17:00');

  expect(await listAlertTimes(app)).toEqual(['2027-01-08T16:30']);
});

test('it has no reminder while the service is off', async () => {
  const { app } = await openPlannedTeleconsultation();

  await app.runtime.runAction(setServiceActive, 'teleconsultation', false);

  expect(await listAlertTimes(app)).toEqual([]);
});

test('its reminder on Today opens it', async () => {
  const { app } = await openPlannedTeleconsultation();
  setFakeTime(app.device, '2027-01-08T14:40');
  await showScreens(app);

  await tapButton(/^Teleconsultation at 15:00/);

  expect(await screen.findByText('visio.example.org')).toBeOnTheScreen();
});

test('Done as planned asks for the missing consent instead of billing', async () => {
  const { app } = await openPlannedTeleconsultation(
    'teleconsultation_with_care',
  );
  await showScreens(app);

  await tapButton('Done as planned');

  expect(
    await screen.findByRole('switch', { name: 'Patient’s consent' }),
  ).not.toBeChecked();
});

test('opens the video link after consent', async () => {
  const { app } = await openPlannedTeleconsultation();
  await showWithConsent(app);

  await tapButton('Join the call');

  expect(app.device.getState().openedUrls).toEqual([
    'https://visio.example.org/a1',
  ]);
});

test('summarizes vitals and treatments for sharing', async () => {
  const { app, visitId, patientId } = await openPlannedTeleconsultation(
    'teleconsultation_at_home',
    {
      prescription: {
        treatments: [buildTreatment()],
      },
    },
  );
  const signs = Object.entries({ bp_sys: 130, bp_dia: 80 }).map(
    ([type, value]) => ({
      id: createId(),
      visitId,
      patientId,
      measuredAt: '2027-01-08T09:00',
      type,
      value,
      source: 'typed',
    }),
  );
  await app.runtime.runAction(({ transaction }) =>
    insertRecords(transaction, 'vitalSign', signs),
  );
  await showWithConsent(app);

  await tapButton(/^Summary for the doctor/);
  await tapButton('Share as a PDF');

  expect(screen.getByText('Blood pressure · 130/80 mmHg')).toBeOnTheScreen();
  expect(screen.getByText('Lovenox · 4000 UI')).toBeOnTheScreen();
  expect((await waitForSharedFile(app)).fileName).toBe(
    'nursing-summary-2027-01-08.pdf',
  );
});

test('records the outcome', async () => {
  const { app } = await openPlannedTeleconsultation();
  await showWithConsent(app);

  await tapButton(/^Outcome/);
  await fillField('Note', 'Antibiotic for 7 days');
  await tapButton('Save');

  expect(await screen.findByText('Antibiotic for 7 days')).toBeOnTheScreen();
});

test('sends a TLD claim without a prescription', async () => {
  const { app } = await openPlannedTeleconsultation();
  const nurse = await findProfile(app.runtime.database.reader);
  await showWithConsent(app);

  await tapButton('Validate and bill');
  await tapButton(/^Send/);

  const [submission] = await waitForSubmissions(backend, nurse, 1);
  expect(sumAmounts(submission.shares)).toBe(1500);
});

test.each([
  ['teleconsultation_with_care', 'TLS', 1000],
  ['teleconsultation_at_site', 'TLL', 1200],
])('bills %s as %s', async (actCode, letterKey, amountCents) => {
  const { app, visitId } = await openPlannedTeleconsultation(actCode);

  expect(await billAsPlanned(app, visitId)).toContainEqual(
    expect.objectContaining({ letterKey, amountCents, prescriptionId: null }),
  );
});

describe('a teleconsultation planned during care', () => {
  const suspension = { startOn: '2027-01-08', endOn: '2027-01-09' };

  async function suspendItsCare() {
    const entry = await openPlannedTeleconsultation(
      'teleconsultation_with_care',
    );
    const { app, patientId } = entry;
    await app.runtime.runAction(suspendCare, { patientId }, suspension);
    return entry;
  }

  test('is billed as TLD when that care is suspended', async () => {
    const { app, visitId } = await suspendItsCare();

    expect(await billAsPlanned(app, visitId)).toMatchObject([
      { letterKey: 'TLD', amountCents: 1500 },
    ]);
  });

  test('is billed as TLS again when that care resumes', async () => {
    const { app, visitId, patientId } = await suspendItsCare();

    await app.runtime.runAction(
      resumeCare,
      patientId,
      suspension,
      suspension.startOn,
    );

    expect(await billAsPlanned(app, visitId)).toContainEqual(
      expect.objectContaining({ letterKey: 'TLS', amountCents: 1000 }),
    );
  });
});

test.each(['teleconsultation_at_home', 'teleconsultation_with_care'])(
  'deleting a %s leaves only the other care',
  async actCode => {
    const { app, id } = await openPlannedTeleconsultation(actCode);
    await app.runtime.sync.synchronize();

    await app.runtime.runAction(cancelTeleconsultation, id);
    await app.runtime.sync.synchronize();

    expect(await listVisits(app)).toMatchObject([
      { plannedActs: [{ actCode: 'sc_injection' }] },
    ]);
  },
);

test('a teleconsultation on its own has no treatment to give', async () => {
  const { app, visitId } = await openPlannedTeleconsultation(
    'teleconsultation_at_home',
    { prescription: { treatments: [buildTreatment()] } },
  );

  const entry = await getRoundEntry(app.runtime.database.reader, visitId);

  expect(entry.dueTreatments).toEqual([]);
});
