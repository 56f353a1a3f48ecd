import { signUpNurse } from '../../../dev/node/signUpNurse';
import { editBilledVisits } from '../../../src/actions/billing/editBilledVisits';
import { undoValidation } from '../../../src/actions/billing/undoValidation';
import { mergeDrafts } from '../../../src/actions/claims/mergeDrafts';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listRefusedMutations } from '../../../src/database/outbox';
import { getRecord } from '../../../src/database/readRecords';
import { listRound } from '../../../src/database/repositories/round';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { prescribeCare } from './billingSteps';

const backend = setUpBackend();

let runtime;
let visitIds;
let invoiceId;

beforeEach(async () => {
  const app = await openApp(await signUpNurse(backend.url));
  runtime = app.runtime;
  await prescribeCare(app, { enema: ['09:00', '18:00'] });
  visitIds = (await listRound(runtime.database.reader, '2027-01-08')).map(
    ({ visit }) => visit.id,
  );
  const draftIds = await Promise.all(
    visitIds.map(id => runtime.runAction(validateAsPlanned, id)),
  );
  invoiceId = await runtime.runAction(mergeDrafts, draftIds);
});

async function expectSyncedTotal(expectedCents) {
  await runtime.sync.synchronize();
  const { reader } = runtime.database;
  expect(await listRefusedMutations(reader)).toEqual([]);
  expect((await getRecord(reader, 'invoice', invoiceId)).totalCents).toBe(
    expectedCents,
  );
}

test('the server accepts a period draft that has lost a visit', async () => {
  await runtime.runAction(undoValidation, visitIds[0]);

  await expectSyncedTotal(1005);
});

test('travel is added to every visit of a period draft at once', async () => {
  await runtime.runAction(editBilledVisits, visitIds, {
    travel: { zone: 'urban', roundTripKm: 0 },
  });

  await expectSyncedTotal(2560);
});
