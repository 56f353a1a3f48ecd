import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { findRecord, getRecord } from '../../database/readRecords';
import { listMostUsedActCodes } from '../../database/repositories/actUsage';
import { closeEmptyDraft } from './closeEmptyDraft';
import { editBilledVisits } from './editBilledVisits';
import { queueInvoice } from './queueInvoice';
import { rescoreDrafts } from './rescoreDrafts';
import { undoValidation } from './undoValidation';
import { validateVisit } from './validateVisit';

let fixture;
let prescription;
let visit;

beforeEach(async () => {
  fixture = await openBillingFixture();
  prescription = await fixture.addPrescription(['enema']);
  visit = await fixture.planVisit(prescription);
});

const getStored = (entity, id) =>
  getRecord(fixture.database.reader, entity, id);
const rescorePatient = () =>
  fixture.runAction(rescoreDrafts, { patientId: visit.patientId });

describe('validateVisit', () => {
  test.each([
    ['06:59', '09:00'],
    ['07:00', '07:00'],
    ['11:00', '11:00'],
    ['11:01', '09:00'],
  ])('at %s, bills a 09:00 visit at %s', async (time, expected) => {
    fixture.now = `2027-01-08T${time}`;
    await fixture.changeRecord('visit', visit.id, {
      performedActs: visit.plannedActs,
    });

    await fixture.runAction(validateVisit, visit.id);

    expect((await getStored('visit', visit.id)).performedAt).toBe(
      `2027-01-08T${expected}`,
    );
  });

  test('refuses a visit without acts', async () => {
    await expect(fixture.runAction(validateVisit, visit.id)).rejects.toThrow(
      'billing:errors.noActs',
    );
  });

  test('updates the same draft when the visit is edited', async () => {
    const invoiceId = await fixture.validatePlannedVisit(visit);

    await fixture.runAction(editBilledVisits, [visit.id], { travel: null });

    expect(await fixture.listPaidLines(invoiceId)).toEqual(['AMI 3 = 1005']);
  });

  test('remembers the travel for the patient', async () => {
    await fixture.validatePlannedVisit(visit);

    expect((await getStored('patient', visit.patientId)).usualTravel).toEqual({
      zone: 'plain',
      roundTripKm: 0,
    });
  });

  test('refuses a queued visit', async () => {
    await fixture.runAction(
      queueInvoice,
      await fixture.validatePlannedVisit(visit),
    );

    await expect(fixture.runAction(validateVisit, visit.id)).rejects.toThrow(
      'billing:errors.alreadySent',
    );
  });

  test('gives each act its own rate, and travel the rate of the highest act', async () => {
    const exempt = await fixture.addPrescription(['sc_injection'], {
      patientId: visit.patientId,
      exemption: 'long_term_illness',
    });
    const plannedActs = [
      { actCode: 'sc_injection', prescriptionId: exempt.id },
      ...visit.plannedActs,
    ];

    const invoice = await fixture.getInvoice(
      await fixture.validatePlannedVisit({ ...visit, plannedActs }),
    );

    expect(invoice).toMatchObject({
      totalCents: 1448,
      fundShareCents: 936,
      complementaryShareCents: 512,
    });
  });

  test('makes an act frequent by its number of patients', async () => {
    await fixture.validatePlannedVisit(visit);
    await fixture.billVisit(await fixture.addPrescription(['aerosol']));
    await fixture.billVisit(await fixture.addPrescription(['aerosol']));

    expect(await listMostUsedActCodes(fixture.database.reader)).toEqual([
      'aerosol',
      'enema',
    ]);
  });
});

describe('with a draft', () => {
  let invoiceId;

  beforeEach(async () => {
    invoiceId = await fixture.validatePlannedVisit(visit);
  });

  const queueDraft = () => fixture.runAction(queueInvoice, invoiceId);
  const changePatient = changes =>
    fixture.changeRecord('patient', visit.patientId, changes);
  const reopenAfterRejection = payer =>
    fixture.changeRecord('invoice', invoiceId, {
      number: 1,
      revision: 2,
      rejections: [
        { payer, revision: 1, rejectCode: '0250 050', rejectText: null },
      ],
    });

  test('queueInvoice refuses a blocking error', async () => {
    await changePatient({ fundCode: null });
    await rescorePatient();

    await expect(queueDraft()).rejects.toThrow('billing:errors.blocked');
  });

  test('queueInvoice refuses stale amounts', async () => {
    await changePatient({ isPalliative: true });

    await expect(queueDraft()).rejects.toThrow('billing:errors.stale');
  });

  test('queueInvoice does nothing the second time', async () => {
    await queueDraft();
    fixture.now = '2027-01-08T22:00';

    await queueDraft();

    expect(await fixture.getInvoice(invoiceId)).toMatchObject({
      status: 'queued',
      queuedAt: '2027-01-08T20:00:00.000Z',
    });
  });

  test('rescoring leaves a queued invoice unchanged', async () => {
    await queueDraft();
    const expected = await fixture.getInvoice(invoiceId);
    await changePatient({ isPalliative: true, memberNo: null });

    await rescorePatient();

    expect(await fixture.getInvoice(invoiceId)).toEqual(expected);
  });

  test('rescoring ends card mode when the SSN has changed', async () => {
    await fixture.changeRecord('invoice', invoiceId, { mode: 'card' });
    await changePatient({ ssn: '185057800608491' });

    await rescorePatient();

    expect((await fixture.getInvoice(invoiceId)).mode).toBe('degraded');
  });

  test.each([
    ['fund', 1780],
    ['complementary', 1280],
  ])(
    'after a rejection by payer %s, a new surcharge gives %d cents',
    async (payer, expected) => {
      await reopenAfterRejection(payer);
      await changePatient({ isPalliative: true });

      await rescorePatient();

      expect((await fixture.getInvoice(invoiceId)).totalCents).toBe(expected);
    },
  );

  test('undoValidation deletes the draft and keeps the care', async () => {
    await fixture.runAction(undoValidation, visit.id);

    expect(
      await findRecord(fixture.database.reader, 'invoice', invoiceId),
    ).toBeNull();
    expect(await getStored('visit', visit.id)).toMatchObject({
      status: 'done',
      invoiceId: null,
      performedActs: [{ actCode: 'enema' }],
    });
  });

  test('undoValidation refuses an invoice that has a number', async () => {
    await reopenAfterRejection('fund');

    await expect(fixture.runAction(undoValidation, visit.id)).rejects.toThrow(
      'billing:errors.sentOnce',
    );
  });

  test('a visit taken off a period draft gets a draft of its own', async () => {
    const otherVisit = await fixture.planVisit(prescription, {
      plannedAt: '2027-01-09T09:00',
      travel: null,
      invoiceId,
    });
    await fixture.changeRecord('invoice', invoiceId, {
      visitIds: [visit.id, otherVisit.id],
    });
    await fixture.validatePlannedVisit(otherVisit);

    await fixture.runAction(undoValidation, visit.id);
    const ownInvoiceId = await fixture.runAction(validateVisit, visit.id);

    expect(await fixture.getInvoice(invoiceId)).toMatchObject({
      careDate: '2027-01-09',
      totalCents: 1005,
    });
    expect(await fixture.getInvoice(ownInvoiceId)).toMatchObject({
      careDate: '2027-01-08',
      totalCents: 1280,
    });
  });

  test('closeEmptyDraft refuses a draft that bills something', async () => {
    await expect(fixture.runAction(closeEmptyDraft, invoiceId)).rejects.toThrow(
      'billing:errors.stale',
    );
  });

  test('a visit that has not been pulled blocks the draft and leaves its lines', async () => {
    await fixture.changeRecord('invoice', invoiceId, {
      visitIds: [visit.id, 'not-pulled'],
    });
    await changePatient({ isPalliative: true });

    await rescorePatient();

    expect(await fixture.reviewInvoice(invoiceId)).toMatchObject({
      canSend: false,
      findings: [{ code: 'records_missing' }],
      invoice: { totalCents: 1280 },
    });
  });
});
