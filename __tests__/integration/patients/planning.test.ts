import {
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { deletePrescription } from '../../../src/actions/prescriptions/deletePrescription';
import {
  endPrescription,
  reopenPrescription,
} from '../../../src/actions/prescriptions/endPrescription';
import { resumeCare } from '../../../src/actions/prescriptions/resumeCare';
import { suspendCare } from '../../../src/actions/prescriptions/suspendCare';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { getRecord } from '../../../src/database/readRecords';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  arrangePrescription,
  listVisitDays,
  listVisits,
  validateFirstVisit,
} from './patientSteps';

const backend = setUpBackend();
const hospitalStay = { startOn: '2027-01-09', endOn: '2027-01-16' };

function buildSecondPrescription(patient, act) {
  return buildPrescription(patient.id, { acts: [buildPrescribedAct(act)] });
}

async function arrangeHospitalStay() {
  const { app, patient } = await arrangePrescription(backend);
  await app.runtime.runAction(
    createPrescription,
    buildSecondPrescription(patient, { times: ['18:00'] }),
  );
  await app.runtime.runAction(
    suspendCare,
    { patientId: patient.id },
    hospitalStay,
  );
  return { app, patient };
}

test('a hospital stay suspends all of a patient’s prescriptions', async () => {
  const { app, patient } = await arrangeHospitalStay();

  expect(await listVisitDays(app, patient)).toEqual([8, 8, 17, 17]);
});

test('an early return from hospital resumes all of them', async () => {
  const { app, patient } = await arrangeHospitalStay();

  await app.runtime.runAction(
    resumeCare,
    patient.id,
    hospitalStay,
    '2027-01-16',
  );

  expect(await listVisitDays(app, patient)).toEqual([8, 8, 16, 16, 17, 17]);
});

test('care given before a prescription was ended can still be sent', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);
  const invoiceId = await validateFirstVisit(app, patient);
  await app.runtime.runAction(endPrescription, prescription.id, '2027-01-08');

  await app.runtime.runAction(queueInvoice, invoiceId);

  const invoice = await getRecord(
    app.runtime.database.reader,
    'invoice',
    invoiceId,
  );
  expect(invoice.status).not.toBe('draft');
});

test('a prescription cannot end before its last validated visit', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);
  await validateFirstVisit(app, patient);

  await expect(
    app.runtime.runAction(endPrescription, prescription.id, '2027-01-07'),
  ).rejects.toThrow('careAfterEnd');
});

test('deleting a prescription deletes its planned visits', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);

  await app.runtime.runAction(deletePrescription, prescription.id);

  expect(await listVisits(app, patient)).toEqual([]);
});

test('a prescription with validated care cannot be deleted', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);
  await validateFirstVisit(app, patient);

  await expect(
    app.runtime.runAction(deletePrescription, prescription.id),
  ).rejects.toThrow('hasRecordedCare');
});

test('an exemption added to a prescription rescores its draft', async () => {
  const { app, patient, prescription } = await arrangePrescription(backend);
  const invoiceId = await validateFirstVisit(app, patient);

  await app.runtime.runAction(updatePrescription, prescription.id, {
    exemption: 'long_term_illness',
  });

  const invoice = await getRecord(
    app.runtime.database.reader,
    'invoice',
    invoiceId,
  );
  expect(invoice.fundShareCents).toBe(470);
});

test('visits planned again after an ending reach another phone', async () => {
  const { nurse, app, patient, prescription } = await arrangePrescription(
    backend,
    { durationDays: 3 },
  );
  await app.runtime.runAction(endPrescription, prescription.id, '2027-01-08');
  await app.runtime.sync.synchronize();

  await app.runtime.runAction(reopenPrescription, prescription.id);
  await app.runtime.sync.synchronize();

  expect(await listVisitDays(await openApp(nurse), patient)).toEqual([
    8, 9, 10,
  ]);
});

describe('two offline phones', () => {
  async function arrangeOfflinePhones() {
    const {
      nurse,
      app: phone,
      ...records
    } = await arrangePrescription(backend, { durationDays: 2 });
    await phone.runtime.sync.synchronize();
    const tablet = await openApp(nurse);
    phone.device.setState({ isOnline: false });
    tablet.device.setState({ isOnline: false });
    return { phone, tablet, ...records };
  }

  async function synchronizeInOrder(...apps) {
    for (const app of apps) {
      app.device.setState({ isOnline: true });
      await app.runtime.sync.synchronize();
    }
  }

  test('that each add a prescription end with one visit holding every act', async () => {
    const { phone, tablet, patient } = await arrangeOfflinePhones();
    await phone.runtime.runAction(
      createPrescription,
      buildSecondPrescription(patient, { actCode: 'blood_draw' }),
    );
    await tablet.runtime.runAction(
      createPrescription,
      buildSecondPrescription(patient, { actCode: 'enema' }),
    );

    await synchronizeInOrder(phone, tablet, phone);

    const visits = await listVisits(phone, patient);
    expect(visits[0].plannedActs.map(act => act.actCode).sort()).toEqual([
      'blood_draw',
      'enema',
      'sc_injection',
    ]);
    expect(await listVisits(tablet, patient)).toEqual(visits);
  });

  test('that change the time and the duration end with both changes planned', async () => {
    const { phone, tablet, patient, prescription } =
      await arrangeOfflinePhones();
    await phone.runtime.runAction(updatePrescription, prescription.id, {
      acts: [buildPrescribedAct({ times: ['18:00'] })],
    });
    await tablet.runtime.runAction(updatePrescription, prescription.id, {
      durationDays: 3,
    });

    await synchronizeInOrder(phone, tablet, phone);

    expect(
      (await listVisits(phone, patient)).map(visit => visit.plannedAt),
    ).toEqual(['2027-01-08T18:00', '2027-01-09T18:00', '2027-01-10T18:00']);
  });

  describe.each([
    ['first', ['tablet', 'phone']],
    ['last', ['phone', 'tablet', 'phone']],
  ])(
    'that change an act’s time and validate it, the validation arriving %s',
    (_, syncOrder) => {
      async function arrangeConflict() {
        const records = await arrangeOfflinePhones();
        const { phone, tablet, patient, prescription } = records;
        await phone.runtime.runAction(updatePrescription, prescription.id, {
          acts: [buildPrescribedAct({ times: ['18:00'] })],
        });
        await validateFirstVisit(tablet, patient);
        await synchronizeInOrder(...syncOrder.map(name => records[name]));
        return { phone, visits: await listVisits(phone, patient) };
      }

      test('keep the validated visit', async () => {
        const { visits } = await arrangeConflict();

        expect(visits[0]).toMatchObject({
          plannedAt: '2027-01-08T09:00',
          status: 'validated',
        });
      });

      test('cannot bill the act again at its new time', async () => {
        const { phone, visits } = await arrangeConflict();
        const { runAction } = phone.runtime;

        const invoiceId = await runAction(validateAsPlanned, visits[1].id);

        await expect(runAction(queueInvoice, invoiceId)).rejects.toThrow(
          'blocked',
        );
      });
    },
  );
});
