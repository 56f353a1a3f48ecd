import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import { deletePatient } from '../../../src/actions/patients/deletePatient';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { getRecord } from '../../../src/database/readRecords';
import {
  countUnsentPhotos,
  hasRefusedPhoto,
} from '../../../src/database/repositories/photos';
import { loadPhotoUri, storeCapturedPhoto } from '../../../src/sync/photoFiles';
import { transferPhotos } from '../../../src/sync/transferPhotos';
import { openApp, restartApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  arrangePatient,
  arrangePrescription,
  validateFirstVisit,
} from './patientSteps';

const backend = setUpBackend();

async function addPhotosOffline(
  app,
  prescription,
  uris = [samplePhoto.dataUri],
) {
  app.device.setState({ isOnline: false });
  const photoIds = await Promise.all(
    uris.map(uri => storeCapturedPhoto(app.runtime, uri)),
  );
  await app.runtime.runAction(updatePrescription, prescription.id, {
    photoIds,
  });
  return photoIds;
}

async function arrangePhotos(uris?) {
  const records = await arrangePrescription(backend);
  const photoIds = await addPhotosOffline(
    records.app,
    records.prescription,
    uris,
  );
  return { ...records, photoIds };
}

function synchronizeOnline(app) {
  app.device.setState({ isOnline: true });
  return app.runtime.sync.synchronize();
}

test('a photo taken offline survives a restart and opens on another phone', async () => {
  const { nurse, app, prescription, photoIds } = await arrangePhotos();
  await restartApp(app);
  await synchronizeOnline(app);
  const tablet = await openApp(nurse);

  const uri = await loadPhotoUri(tablet.runtime, prescription.id, photoIds[0]);

  expect(uri).toBe(samplePhoto.dataUri);
});

test('another phone downloads no photo until it is opened', async () => {
  const { nurse, app } = await arrangePhotos();
  await synchronizeOnline(app);

  const tablet = await openApp(nurse);

  expect(await tablet.services.photoStorage.listPhotoIds()).toEqual([]);
});

test('an upload that fails stays queued and is sent later', async () => {
  const { app } = await arrangePhotos();
  const failingUpload = jest
    .spyOn(app.services.photoStorage, 'uploadPhoto')
    .mockResolvedValue(503);
  await expect(synchronizeOnline(app)).rejects.toThrow('503');
  expect(await countUnsentPhotos(app.runtime.database.reader)).toBe(1);

  failingUpload.mockRestore();
  await synchronizeOnline(app);

  expect(await countUnsentPhotos(app.runtime.database.reader)).toBe(0);
});

test('a refused file is flagged and blocks no other page', async () => {
  const { nurse, app, prescription, photoIds } = await arrangePhotos([
    'data:image/jpeg;base64,JVBERi0=',
    samplePhoto.dataUri,
  ]);

  await synchronizeOnline(app);

  const response = await nurse.api.get(
    `/prescriptions/${prescription.id}/photos/${photoIds[1]}`,
  );
  expect(response.status).toBe(200);
  expect(
    await hasRefusedPhoto(app.runtime.database.reader, prescription.id),
  ).toBe(true);
});

test('a hard-deleted patient’s photo leaves both phones', async () => {
  const { nurse, app, patient, prescription, photoIds } = await arrangePhotos();
  await synchronizeOnline(app);
  const tablet = await openApp(nurse);
  await loadPhotoUri(tablet.runtime, prescription.id, photoIds[0]);

  await app.runtime.runAction(deletePatient, patient.id);
  await synchronizeOnline(app);
  await synchronizeOnline(tablet);

  expect(await app.services.photoStorage.listPhotoIds()).toEqual([]);
  expect(await tablet.services.photoStorage.listPhotoIds()).toEqual([]);
});

test('pages added on two offline phones are both kept', async () => {
  const { nurse, app, prescription } = await arrangePrescription(backend);
  await app.runtime.sync.synchronize();
  const tablet = await openApp(nurse);
  const phoneIds = await addPhotosOffline(app, prescription);
  const tabletIds = await addPhotosOffline(tablet, prescription);

  await synchronizeOnline(app);
  await synchronizeOnline(tablet);

  expect(
    await getRecord(
      tablet.runtime.database.reader,
      'prescription',
      prescription.id,
    ),
  ).toMatchObject({ photoIds: [...phoneIds, ...tabletIds] });
});

describe('when one phone deletes a patient whose visit another validates', () => {
  async function loadOnNewPhone(nurse, prescription, [photoId]) {
    return loadPhotoUri(
      (await openApp(nurse)).runtime,
      prescription.id,
      photoId,
    );
  }

  test('the validating phone uploads the photo again if the deletion arrived first', async () => {
    const { nurse, app, patient, prescription, photoIds } =
      await arrangePhotos();
    await synchronizeOnline(app);
    app.device.setState({ isOnline: false });
    await validateFirstVisit(app, patient);
    const tablet = await openApp(nurse);
    await tablet.runtime.runAction(deletePatient, patient.id);

    await synchronizeOnline(tablet);
    await synchronizeOnline(app);

    expect(await loadOnNewPhone(nurse, prescription, photoIds)).toBe(
      samplePhoto.dataUri,
    );
  });

  test('the deleting phone keeps an unsent photo until the server answers', async () => {
    const { nurse, app, patient, prescription } =
      await arrangePrescription(backend);
    await app.runtime.sync.synchronize();
    const photoIds = await addPhotosOffline(app, prescription);
    const tablet = await openApp(nurse);
    await validateFirstVisit(tablet, patient);
    await synchronizeOnline(tablet);
    await app.runtime.runAction(deletePatient, patient.id);
    await transferPhotos(app.runtime);

    await synchronizeOnline(app);

    expect(await loadOnNewPhone(nurse, prescription, photoIds)).toBe(
      samplePhoto.dataUri,
    );
  });
});

test.each([
  ['is kept on the next day', '2027-01-09T09:00', 1],
  ['is deleted after three days', '2027-01-11T09:00', 0],
])(
  'the photo of a form that was not saved %s',
  async (_, now, expectedCount) => {
    const { app } = await arrangePatient(backend);
    await storeCapturedPhoto(app.runtime, samplePhoto.dataUri);

    setFakeTime(app.device, now);
    await synchronizeOnline(app);

    expect(await app.services.photoStorage.listPhotoIds()).toHaveLength(
      expectedCount,
    );
  },
);
