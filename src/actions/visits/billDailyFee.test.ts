import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { listUnbilledDailyFees } from '../../database/repositories/unbilledDailyFees';
import { undoValidation } from '../billing/undoValidation';
import { billDailyFee } from './billDailyFee';
import { skipVisit } from './skipVisit';

const SUNDAY_MORNING = { plannedAt: '2027-01-10T09:00' };
const SUNDAY_EVENING = { plannedAt: '2027-01-10T18:00' };

let fixture;
let injection;
let dailyFee;

beforeEach(async () => {
  fixture = await openBillingFixture();
  fixture.now = '2027-01-12T09:00';
  const { id: patientId } = await fixture.addPatient({
    lastBsiOn: '2027-01-04',
  });
  injection = await fixture.addPrescription(['sc_injection'], { patientId });
  dailyFee = await fixture.addPrescription(['daily_fee_light'], { patientId });
});

const listFees = () =>
  listUnbilledDailyFees(fixture.database.reader, {
    firstDate: '2027-01-01',
    lastDate: '2027-01-12',
  });

async function billFirstFee() {
  const [fee] = await listFees();
  return fixture.runAction(billDailyFee, fee);
}

test('an earlier day with care and no daily fee is listed', async () => {
  await fixture.sendVisit(injection, SUNDAY_MORNING);

  expect(await listFees()).toMatchObject([
    { date: '2027-01-10', actCode: 'daily_fee_light' },
  ]);
});

test('a day is not listed while one of its visits is open', async () => {
  await fixture.sendVisit(injection, SUNDAY_MORNING);
  await fixture.planVisit(dailyFee, SUNDAY_EVENING);

  expect(await listFees()).toEqual([]);
});

test('a day whose other visit bills the fee is not listed', async () => {
  await fixture.sendVisit(injection, SUNDAY_MORNING);
  await fixture.billVisit(dailyFee, SUNDAY_EVENING);

  expect(await listFees()).toEqual([]);
});

test('a day without care is not listed', async () => {
  await fixture.planVisit(dailyFee, { ...SUNDAY_EVENING, status: 'skipped' });

  expect(await listFees()).toEqual([]);
});

test('the fee joins a draft of its day', async () => {
  const draftId = await fixture.billVisit(injection, SUNDAY_MORNING);

  expect(await billFirstFee()).toBe(draftId);
});

describe('after the only visit of a Sunday was sent', () => {
  beforeEach(() => fixture.sendVisit(injection, SUNDAY_MORNING));

  test('the fee earns no second surcharge', async () => {
    expect(await fixture.listPaidLines(await billFirstFee())).toEqual([
      'BSA = 1300',
    ]);
  });

  test('no second trip is suggested', async () => {
    expect(await fixture.listFindingCodes(await billFirstFee())).toEqual([]);
  });
});

test('a fee sent unpaid can be billed once the visit that paid it is cancelled', async () => {
  const morning = await fixture.planVisit(dailyFee, SUNDAY_MORNING);
  await fixture.validatePlannedVisit(morning);
  await fixture.sendVisit(dailyFee, SUNDAY_EVENING);
  await fixture.runAction(undoValidation, morning.id);
  await fixture.runAction(skipVisit, morning.id, 'other');

  expect(await fixture.reviewInvoice(await billFirstFee())).toMatchObject({
    canSend: true,
    invoice: { totalCents: 1300 },
  });
});
