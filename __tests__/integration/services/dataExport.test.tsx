import { screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { buildReminder } from '../../../dev/factories/visits';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { storeRecords } from '../../../src/database/storeRecords';
import { shareArchive } from '../../../src/runtime/exports/shareArchive';
import { writeArchive } from '../../../src/runtime/exports/writeArchive';
import { storeCapturedPhoto } from '../../../src/sync/photoFiles';
import { loadCheckpoint, saveCheckpoint } from '../../../src/sync/syncCursor';
import { openSettingsEntry } from '../accounts/accountSteps';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapControl } from '../harness/gestures';
import {
  arrangePatient,
  arrangePrescription,
  openPatientDetail,
  validateFirstVisit,
} from '../patients/patientSteps';

const backend = setUpBackend();

const [, PHOTO_BASE64] = samplePhoto.dataUri.split(',');

async function openExportScreen(app) {
  await showScreens(app);
  await openSettingsEntry(/^Export my data/);
}

async function tapExportButton(app, label) {
  await tapButton(label);
  await waitFor(() =>
    expect(app.device.getState().sharedFiles).toHaveLength(1),
  );
  return app.device.getState().sharedFiles[0].bytes;
}

function listRecords(archive, type) {
  const lines = Buffer.from(archive).toString().split('\n').filter(Boolean);
  return lines
    .map(line => JSON.parse(line))
    .filter(entry => entry.type === type)
    .map(entry => entry.record);
}

async function addPhoto(app, prescription) {
  const photoId = await storeCapturedPhoto(app.runtime, samplePhoto.dataUri);
  await app.runtime.runAction(updatePrescription, prescription.id, {
    photoIds: [photoId],
  });
}

/** Returns a second phone, which lacks the photo that the first has uploaded. */
async function arrangeRemotePhoto() {
  const { nurse, app, prescription } = await arrangePrescription(backend);
  await addPhoto(app, prescription);
  await app.runtime.sync.synchronize();
  return openApp(nurse);
}

test('an archive made offline holds the whole practice, with its photo', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);
  app.device.setState({ isOnline: false });
  await addPhoto(app, prescription);
  const invoiceId = await validateFirstVisit(app, patient);
  await openExportScreen(app);

  const archive = await tapExportButton(app, 'Export the archive');

  expect(listRecords(archive, 'profile')).toHaveLength(1);
  expect(listRecords(archive, 'patient')).toMatchObject([
    { id: patient.id, fullExemption: false },
  ]);
  expect(listRecords(archive, 'prescription')).toMatchObject([
    { acts: prescription.acts },
  ]);
  expect(listRecords(archive, 'visit')).toHaveLength(10);
  expect(listRecords(archive, 'invoice')).toMatchObject([{ id: invoiceId }]);
  expect(listRecords(archive, 'photo')).toMatchObject([
    { base64: PHOTO_BASE64 },
  ]);
});

test('the archive downloads a photo that another phone took', async () => {
  const tablet = await arrangeRemotePhoto();
  await openExportScreen(tablet);

  const archive = await tapExportButton(tablet, 'Export the archive');

  expect(listRecords(archive, 'photo')).toMatchObject([
    { base64: PHOTO_BASE64 },
  ]);
});

test('offline, an archive that lacks a photo is shared only once photos are turned off', async () => {
  const tablet = await arrangeRemotePhoto();
  tablet.device.setState({ isOnline: false });
  await openExportScreen(tablet);
  await tapButton('Export the archive');
  await screen.findByText(/^Some photos are not on this phone/);

  await tapControl('switch', /^Prescription photos/);
  const archive = await tapExportButton(tablet, 'Export the archive');

  expect(listRecords(archive, 'archive')).toMatchObject([
    { includesPhotos: false },
  ]);
});

test('the archive is written in pages of 250 records', async () => {
  const { app } = await arrangePatient(backend);
  const reminders = Array.from({ length: 600 }, () => buildReminder());
  await app.runtime.database.runTransaction(transaction =>
    storeRecords(transaction, 'reminder', reminders),
  );
  const recordCounts = [];

  await writeArchive(
    app.runtime,
    async text => recordCounts.push(listRecords(text, 'reminder').length),
    { includesPhotos: false },
  );

  expect(recordCounts.filter(Boolean)).toEqual([250, 250, 100]);
});

test('an export is refused while the history is downloading', async () => {
  const { app } = await arrangePatient(backend);
  await app.runtime.sync.stop();
  await saveCheckpoint(app.runtime, {
    ...(await loadCheckpoint(app.runtime)),
    remainingCount: 500,
  });

  await expect(
    shareArchive(app.runtime, { includesPhotos: false }),
  ).rejects.toThrow('export.historyPending');
});

test('the patient list is shared as a CSV file', async () => {
  const { app } = await arrangePatient(backend);
  await openExportScreen(app);

  const bytes = await tapExportButton(app, 'Export the list');

  expect(Buffer.from(bytes).toString()).toContain(
    '\r\nMarchand;Odette;1948-03-14;2 48 03 69 123 045 49;',
  );
});

test('a patient’s record is shared as a PDF from her detail', async () => {
  const { app, patient } = await arrangePrescription(backend);
  await validateFirstVisit(app, patient);
  await openPatientDetail(app);

  const bytes = await tapExportButton(app, 'Export the record (PDF)');

  expect((await PDFDocument.load(bytes)).getTitle()).toBe(
    'Nursing record of Odette Marchand',
  );
});
