import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { rescoreDrafts } from '../../../src/actions/billing/rescoreDrafts';
import { mergeDrafts } from '../../../src/actions/claims/mergeDrafts';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { openApp, restartApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  interruptSync,
  setOnline,
  startPractice,
  synchronizeApps,
} from './practice';
import { listServerRecords, readServerSnapshot } from './snapshots';

const backend = setUpBackend();

/** Both devices are offline. The phone has two drafts, which the tablet has grouped into the first. */
async function groupDraftsOnTablet() {
  const practice = await startPractice(backend);
  const { nurse, phone, visits } = practice;
  const firstId = await phone.runtime.runAction(
    validateAsPlanned,
    visits[0].id,
  );
  const secondId = await phone.runtime.runAction(
    validateAsPlanned,
    visits[1].id,
  );
  await synchronizeApps(phone);
  const tablet = await openApp(nurse);
  setOnline(false, phone, tablet);
  // From now on, the tablet syncs only when the test says so.
  tablet.services.network.isOnline = () => false;
  await restartApp(tablet);
  await tablet.runtime.runAction(mergeDrafts, [firstId, secondId]);
  return { ...practice, tablet, firstId, secondId };
}

test('a visit grouped into a draft that another phone has sent gets a draft of its own', async () => {
  const { nurse, phone, tablet, visits, firstId } = await groupDraftsOnTablet();
  await phone.runtime.runAction(queueInvoice, firstId);

  await synchronizeApps(phone, tablet);

  const invoices = await listServerRecords(nurse, 'invoice');
  expect(invoices.filter(invoice => invoice.status === 'draft')).toMatchObject([
    { visitIds: [visits[1].id] },
  ]);
});

test('a grouped draft sent after an interrupted sync lists no visit of another claim', async () => {
  const { nurse, phone, tablet, patient, visits, firstId, secondId } =
    await groupDraftsOnTablet();
  await phone.runtime.runAction(queueInvoice, secondId);
  await synchronizeApps(phone);
  await interruptSync(tablet);

  await tablet.runtime.runAction(rescoreDrafts, { patientId: patient.id });
  await tablet.runtime.runAction(queueInvoice, firstId);
  await synchronizeApps(tablet);

  expect((await readServerSnapshot(nurse)).invoice).toMatchObject({
    [secondId]: { number: 1, visitIds: [visits[1].id] },
    [firstId]: { number: 2, visitIds: [visits[0].id] },
  });
});
