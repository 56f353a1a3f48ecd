import { flushRedisNamespace } from '../../../dev/stack/redis';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { reopenInvoice } from '../../../src/actions/claims/reopenInvoice';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { closeApp, openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  createDraft,
  getInvoice,
  openPractice,
  openSentClaim,
  queueClaim,
  waitForInvoice,
  waitForStatus,
} from './claimFixtures';

const backend = setUpBackend({
  environment: { CLAIM_SWEEP_INTERVAL: '1s', GATEWAY_TIMEOUT: '8s' },
});

function postSend(nurse, invoiceId, overrides = {}) {
  const body = { invoiceId, revision: 1, totalCents: 1005, ...overrides };
  return nurse.api.post('/invoices/1/send', body, { validateStatus: null });
}

async function listServerInvoices(nurse) {
  return (await nurse.api.get('/invoices')).data.invoices;
}

test('scenario 23: a double tap as the network returns and 30 repeats make one invoice and one gateway call', async () => {
  const { app, nurse } = await openPractice(backend);
  app.device.setState({ isOnline: false });
  const invoiceId = await createDraft(app);
  const replies = [];
  app.services.transport.interceptRequests(async (request, forwardRequest) => {
    const isSend = request.url.endsWith('/send');
    const responses = await Promise.all(
      Array.from({ length: isSend ? 30 : 1 }, forwardRequest),
    );
    replies.push(
      ...(isSend ? responses.map(({ data }) => JSON.parse(data)) : []),
    );
    return responses[0];
  });

  const taps = [
    app.runtime.runAction(queueInvoice, invoiceId),
    app.runtime.runAction(queueInvoice, invoiceId),
  ];
  app.device.setState({ isOnline: true });
  await Promise.all(taps);
  await waitForStatus(app, invoiceId, 'sent');

  expect(replies).toEqual(Array(30).fill({ outcome: 'accepted' }));
  expect(await listServerInvoices(nurse)).toHaveLength(1);
  expect(backend.gateway.countCalls(nurse.id)).toBe(1);
});

test('scenario 24: two offline phones and a reinstalled one get distinct numbers, and one invoice per visit', async () => {
  const { app: firstPhone, nurse } = await openPractice(backend);
  const secondPhone = await openApp(nurse);
  for (const [phone, ownDate] of [
    [firstPhone, '2027-01-05'],
    [secondPhone, '2027-01-06'],
  ]) {
    phone.device.setState({ isOnline: false });
    await queueClaim(phone, '2027-01-04');
    await queueClaim(phone, ownDate);
  }

  for (const phone of [firstPhone, secondPhone]) {
    phone.device.setState({ isOnline: true });
    await phone.runtime.sync.synchronize();
  }
  const reinstalledPhone = await openApp(nurse);
  await waitForStatus(
    reinstalledPhone,
    await queueClaim(reinstalledPhone, '2027-01-07'),
    'sent',
  );

  const billedVisits = backend.gateway
    .listSubmissions(nurse.id)
    .map(({ number, lines }) => [number, lines[0].performedAt]);
  expect(billedVisits.sort()).toEqual([
    [1, '2027-01-04T09:00'],
    [2, '2027-01-05T09:00'],
    [3, '2027-01-06T09:00'],
    [4, '2027-01-07T09:00'],
  ]);
});

test('scenario 25: a claim whose task is lost with Redis is still delivered, once', async () => {
  const { app, nurse } = await openPractice(backend);
  backend.gateway.updateSettings({ availability: 'down' });
  await queueClaim(app);
  await app.runtime.sync.synchronize();
  await closeApp(app);

  await flushRedisNamespace(backend.name);
  backend.gateway.updateSettings({ availability: 'up' });

  await waitUntil(
    'the invoice is sent',
    async () => (await listServerInvoices(nurse))[0].status === 'sent',
  );
  expect(backend.gateway.countCalls(nurse.id)).toBe(1);
});

test('scenario 26: a correction keeps its number, and late messages of the first revision are ignored', async () => {
  const { app, nurse, prescription, invoiceId, invoiceIds } =
    await openSentClaim(backend);
  const firstRevision = {
    ...(await getInvoice(app, invoiceId)),
    status: 'queued',
  };
  backend.gateway.rejectClaims({
    invoiceIds,
    payer: 'fund',
    rejectCode: '0460 051',
  });
  const rejection = backend.gateway.state.events.at(-1);
  await waitForStatus(app, invoiceId, 'rejected');
  await app.runtime.runAction(reopenInvoice, invoiceId);
  await app.runtime.runAction(updatePrescription, prescription.id, {
    prescriberId: '691000012',
  });
  await app.runtime.runAction(queueInvoice, invoiceId);
  await waitForStatus(app, invoiceId, 'sent');

  const lateMutation = {
    id: createId(),
    entity: 'invoice',
    recordId: invoiceId,
    operation: 'create',
    fields: firstRevision,
  };
  await nurse.api.post('/sync', { cursor: null, mutations: [lateMutation] });
  await postSend(nurse, invoiceId);
  const lateRejection = { ...rejection, id: createId() };
  backend.gateway.state.events.push(rejection, lateRejection);

  const invoice = await waitForInvoice(app, invoiceId, ({ events }) =>
    events.some(({ id }) => id === lateRejection.id),
  );
  expect(invoice).toMatchObject({
    number: 1,
    revision: 2,
    status: 'sent',
    rejections: [],
    prescriptions: [{ prescriberId: '691000012' }],
  });
  expect(backend.gateway.countCalls(nurse.id)).toBe(2);
});

test('scenario 27: the same key with another amount gets 422, and two nurses each send a number 1', async () => {
  const first = await openSentClaim(backend);
  const second = await openSentClaim(backend);

  const response = await postSend(first.nurse, first.invoiceId, {
    totalCents: 2000,
  });

  expect(response.status).toBe(422);
  for (const { nurse, invoiceId } of [first, second]) {
    expect(backend.gateway.listSubmissions(nurse.id)).toMatchObject([
      { number: 1, invoiceId, totalCents: 1005 },
    ]);
  }
});

test('scenario 28: a server killed before it stores the reply leaves one claim at the gateway and the invoice sent', async () => {
  const { app, nurse } = await openPractice(backend);
  backend.gateway.updateSettings({ availability: 'unresponsive' });
  const invoiceId = await queueClaim(app);
  await waitUntil(
    'the gateway has the claim',
    () => backend.gateway.countCalls(nurse.id) > 0,
  );

  await backend.server.stop('SIGKILL');
  backend.gateway.updateSettings({ availability: 'up' });
  await backend.startInstance(backend.server.port);

  await waitForStatus(app, invoiceId, 'sent');
  expect(backend.gateway.listSubmissions(nurse.id)).toHaveLength(1);
});

test('scenario 29: repeated events and a payment before its acknowledgement count once and end at paid', async () => {
  const { app, invoiceId, invoiceIds } = await openSentClaim(backend, {
    fullExemption: true,
  });
  const { events } = backend.gateway.state;
  backend.gateway.payClaims({ invoiceIds });
  const remittance = events.at(-1);
  await waitForStatus(app, invoiceId, 'paid');

  events.push(remittance);
  backend.gateway.acknowledgeClaims({ invoiceIds });
  events.push(events.at(-1));

  const invoice = await waitForInvoice(app, invoiceId, stored =>
    stored.events.some(({ type }) => type === 'acknowledged'),
  );
  const payments = await app.runtime.database.reader
    .selectFrom('payment')
    .select('amountCents')
    .execute();
  expect(invoice).toMatchObject({ status: 'paid', paidCents: 1005 });
  expect(invoice.events.map(({ type }) => type)).toEqual([
    'queued',
    'sent',
    'paid',
    'acknowledged',
  ]);
  expect(payments).toEqual([{ amountCents: 1005 }]);
});
