import fc from 'fast-check';
import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { getRecord } from '../../database/readRecords';
import { createId } from '../../domain/identifiers/recordIds';
import { queueAllDrafts } from '../claims/queueAllDrafts';
import { skipVisit } from '../visits/skipVisit';
import { editBilledVisits } from './editBilledVisits';
import { queueInvoice } from './queueInvoice';
import { undoValidation } from './undoValidation';

let fixture;

beforeEach(async () => {
  fixture = await openBillingFixture();
});

const planAt = (prescription, time, roundTripKm = 0) =>
  fixture.planVisit(prescription, {
    plannedAt: `2027-01-08T${time}`,
    travel: { zone: 'plain', roundTripKm },
  });
const billAt = async (...args) =>
  fixture.validatePlannedVisit(await planAt(...args));

/** Returns one prescription per act code, each for another patient of one household. */
function addHousehold(...actCodes) {
  const householdId = createId();
  return Promise.all(
    actCodes.map(async actCode => {
      const patient = await fixture.addPatient({ householdId });
      return fixture.addPrescription([actCode], { patientId: patient.id });
    }),
  );
}

describe('the daily fee', () => {
  let morning;
  let eveningInvoiceId;

  beforeEach(async () => {
    const prescription = await fixture.addPrescription(['daily_fee_light']);
    morning = await planAt(prescription, '08:00');
    eveningInvoiceId = await billAt(prescription, '18:00');
  });

  test('leaves a draft when an earlier visit is validated', async () => {
    await fixture.validatePlannedVisit(morning);

    expect(await fixture.listPaidLines(eveningInvoiceId)).toEqual([
      'IFI = 275',
    ]);
  });

  test('stays on a queued visit when an earlier one is validated', async () => {
    await fixture.runAction(queueInvoice, eveningInvoiceId);

    expect(
      await fixture.listPaidLines(await fixture.validatePlannedVisit(morning)),
    ).toEqual(['IFI = 275']);
  });

  test('returns to the next draft when the first visit is undone', async () => {
    await fixture.validatePlannedVisit(morning);

    await fixture.runAction(undoValidation, morning.id);

    expect(await fixture.listPaidLines(eveningInvoiceId)).toEqual([
      'BSA = 1300',
      'IFI = 275',
    ]);
  });

  test('returns to the next draft when the first visit changes date', async () => {
    await fixture.validatePlannedVisit(morning);

    await fixture.runAction(editBilledVisits, [morning.id], {
      performedAt: '2027-01-09T08:00',
    });

    expect(await fixture.listPaidLines(eveningInvoiceId)).toEqual([
      'BSA = 1300',
      'IFI = 275',
    ]);
  });
});

describe('in one household', () => {
  test.each([
    ['10:00', ['AMI 3 = 1005']],
    ['10:01', ['AMI 3 = 1005', 'IFD = 275']],
  ])('a visit at %s after one at 09:00 bills %j', async (time, expected) => {
    const [first, second] = await addHousehold('enema', 'enema');
    await billAt(first, '09:00');

    expect(await fixture.listPaidLines(await billAt(second, time))).toEqual(
      expected,
    );
  });

  test('a late validation does not make a second trip', async () => {
    const [first, second] = await addHousehold('enema', 'enema');
    await billAt(first, '09:00');
    const visit = await planAt(second, '09:15');
    const invoiceId = await fixture.validatePlannedVisit(visit);

    await fixture.runAction(editBilledVisits, [visit.id], {
      performedAt: '2027-01-08T11:00',
    });

    expect(await fixture.listPaidLines(invoiceId)).toEqual(['AMI 3 = 1005']);
  });

  test('two visits to one patient are two trips', async () => {
    const [prescription] = await addHousehold('daily_fee_light', 'enema');
    await billAt(prescription, '09:00');

    expect(
      await fixture.listPaidLines(await billAt(prescription, '09:45')),
    ).toEqual(['IFI = 275']);
  });

  test.each([
    ['is planned that day', {}],
    [
      'was begun a day late',
      {
        status: 'done',
        plannedAt: '2027-01-07T09:00',
        performedAt: '2027-01-08T09:00',
        performedActs: [{ actCode: 'enema', prescriptionId: null }],
      },
    ],
  ])(
    'the travel moves to a draft when its carrier, which %s, is skipped',
    async (_, changes) => {
      const [first, second] = await addHousehold('enema', 'enema');
      const skipped = await planAt(first, '09:00');
      await fixture.changeRecord('visit', skipped.id, changes);
      const invoiceId = await billAt(second, '09:15');

      await fixture.runAction(skipVisit, skipped.id, 'patient_absent');

      expect(await fixture.listPaidLines(invoiceId)).toEqual([
        'AMI 3 = 1005',
        'IFD = 275',
      ]);
    },
  );

  test('a draft warns that its trip rests on a visit that is not validated', async () => {
    const [first, second] = await addHousehold('enema', 'enema');
    await planAt(first, '09:00');

    expect(
      await fixture.checkVisit(second, { plannedAt: '2027-01-08T09:15' }),
    ).toEqual(['advisory travel_on_pending_visit']);
  });

  test('Send all keeps a draft whose trip rests on a visit that is not validated', async () => {
    const [first, second] = await addHousehold('enema', 'enema');
    await planAt(first, '09:00');
    await billAt(second, '09:15');

    expect(await fixture.runAction(queueAllDrafts)).toEqual({
      queuedCount: 0,
      blockedCount: 1,
    });
  });

  test('a trip that is already queued is not billed again for a dependent patient', async () => {
    const [independent, dependent] = await addHousehold(
      'enema',
      'daily_fee_light',
    );
    await fixture.runAction(
      queueInvoice,
      await billAt(independent, '09:00', 10),
    );

    expect(
      await fixture.listPaidLines(await billAt(dependent, '09:15', 10)),
    ).toEqual(['BSA = 1300', 'IFI 0.01 = 3']);
  });
});

describe('at a teleconsultation site', () => {
  const WITH_TRIP = ['TLL = 1200', 'IFD = 275', 'IK 6 = 210'];
  const WITHOUT_TRIP = ['TLL = 1200'];

  async function sendSiteVisit(time) {
    return fixture.sendVisit(
      await fixture.addPrescription(['teleconsultation_at_site']),
      {
        plannedAt: `2027-01-08T${time}`,
        careLocation: 'practice',
        travel: { zone: 'plain', roundTripKm: 10 },
      },
    );
  }

  test.each([
    ['a second trip is billed', ['09:00'], WITH_TRIP],
    ['a third trip is not billed', ['09:00', '12:00'], WITHOUT_TRIP],
    ['successive patients share a trip', ['16:30'], WITHOUT_TRIP],
    ['a shared trip counts once', ['09:00', '09:30'], WITH_TRIP],
  ])('%s', async (_, earlierTimes, expected) => {
    for (const time of earlierTimes) {
      await sendSiteVisit(time);
    }

    expect(await fixture.listPaidLines(await sendSiteVisit('17:00'))).toEqual(
      expected,
    );
  });
});

describe('a day with a household, five visits to a dependent patient and 420 billable km', () => {
  async function planDay() {
    const [spouse, dependent] = await addHousehold('enema', 'daily_fee_heavy');
    const visits = [await planAt(spouse, '08:00', 14)];
    for (const time of ['08:15', '11:00', '14:00', '17:00', '19:30']) {
      visits.push(await planAt(dependent, time, 14));
    }
    visits.push(
      await planAt(await fixture.addPrescription(['enema']), '09:30', 254),
    );
    visits.push(
      await planAt(await fixture.addPrescription(['enema']), '12:30', 124),
    );
    return visits;
  }

  async function applyStep(step, visit) {
    const { invoiceId } = await getRecord(
      fixture.database.reader,
      'visit',
      visit.id,
    );
    if (
      invoiceId !== null &&
      (await fixture.getInvoice(invoiceId)).status === 'queued'
    ) {
      return invoiceId;
    }
    if (step === 'undo') {
      return fixture.runAction(undoValidation, visit.id);
    }
    const draftId = invoiceId ?? (await fixture.validatePlannedVisit(visit));
    // The fifth visit pays nothing once the kilometre bands are full.
    if (step === 'send' && (await fixture.getInvoice(draftId)).totalCents > 0) {
      await fixture.runAction(queueInvoice, draftId);
    }
    return draftId;
  }

  test('bills the same quantities in any order of validation, undoing and sending', async () => {
    const anySteps = fc.array(
      fc.tuple(
        fc.constantFrom('validate', 'validate', 'undo', 'send'),
        fc.nat(7),
      ),
      { minLength: 10, maxLength: 25 },
    );
    const property = fc.asyncProperty(anySteps, async steps => {
      fixture = await openBillingFixture();
      const visits = await planDay();
      for (const [step, index] of steps) {
        await applyStep(step, visits[index]);
      }
      const quantities = {};
      for (const visit of visits) {
        const { lines } = await fixture.getInvoice(
          await applyStep('send', visit),
        );
        for (const { letterKey, percent, coefficient } of lines) {
          const key = `${letterKey} at ${percent}%`;
          quantities[key] = (quantities[key] ?? 0) + coefficient;
        }
      }

      expect(quantities).toEqual({
        'AMI at 100%': 9,
        'BSC at 100%': 1,
        'BSC at 0%': 4,
        'IFI at 100%': 4,
        'IFI at 0%': 1,
        'IFD at 100%': 2,
        'IFD at 0%': 1,
        'IK at 100%': 299,
        'IK at 50%': 100,
        'IK at 0%': 21,
      });
    });
    await fc.assert(property, { seed: 20270108, numRuns: 20 });
  });
});
