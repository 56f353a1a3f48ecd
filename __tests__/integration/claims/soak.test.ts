import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import {
  buildInvoice,
  buildInvoiceLine,
} from '../../../dev/factories/invoices';
import { buildPatient } from '../../../dev/factories/patients';
import { buildVisit } from '../../../dev/factories/visits';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { runSql } from '../../../dev/stack/postgres';
import { flushRedisNamespace } from '../../../dev/stack/redis';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { setUpBackend } from '../harness/backend';

const CLAIM_COUNT = Number(process.env.SOAK_CLAIM_COUNT ?? 200);
const NURSE_COUNT = 10;
/** Phones never call send for every tenth claim, which is left to the sweep. */
const CLAIMS_PER_UNSENT_CLAIM = 10;
const CLAIMS_PER_TRANSFER = 500;
const TIMEOUT_MS = 180_000 + 200 * CLAIM_COUNT;

const backend = setUpBackend({
  environment: { CLAIM_SWEEP_INTERVAL: '1s', GATEWAY_TIMEOUT: '2s' },
});

function buildMutation(entity, record) {
  return {
    id: createId(),
    entity,
    recordId: record.id,
    operation: 'create',
    fields: record,
  };
}

// node:http costs a fraction of fetch's CPU time, which would limit the load.
async function postJson(url, headers, body) {
  const [response] = await once(
    request(url, { method: 'POST', headers }).end(JSON.stringify(body)),
    'response',
  );
  return { status: response.statusCode, data: await json(response) };
}

/** Returns a function that posts to each instance in turn, and repeats a request whose connection fails. */
function createBalancedClient(nurse, serverUrls) {
  const headers = {
    'Content-Type': 'application/json',
    Authorization: nurse.api.defaults.headers.common.Authorization,
  };
  let requestCount = 0;
  return async function postRequest(path, body) {
    let response;
    await waitUntil(`an instance answers POST ${path}`, async () => {
      const url = serverUrls[requestCount++ % serverUrls.length] + path;
      response = await postJson(url, headers, body).catch(() => null);
      return response !== null;
    });
    return response;
  };
}

async function billClaims(postRequest, progress) {
  const patient = buildPatient();
  let { data: page } = await postRequest('/sync', {
    cursor: null,
    mutations: [buildMutation('patient', patient)],
  });
  while (progress.claimCount < CLAIM_COUNT) {
    const index = progress.claimCount++;
    const line = buildInvoiceLine({ amountCents: 335 + (index % 997) });
    const invoice = buildInvoice(patient, { status: 'queued', lines: [line] });
    const visit = buildVisit(patient.id, {
      id: line.visitId,
      status: 'validated',
      invoiceId: invoice.id,
    });
    const mutations = [
      buildMutation('visit', visit),
      buildMutation('invoice', invoice),
    ];
    ({ data: page } = await postRequest('/sync', {
      cursor: page.cursor,
      mutations,
    }));
    expect(page.refusals).toEqual([]);

    if (index % CLAIMS_PER_UNSENT_CLAIM !== 0) {
      const { number, revision, totalCents } = page.records.invoice.find(
        ({ id }) => id === invoice.id,
      );
      const { status } = await postRequest(`/invoices/${number}/send`, {
        invoiceId: invoice.id,
        revision,
        totalCents,
      });
      progress.timeoutCount += Number(status === 503);
    }
  }
}

async function injectFaults(progress) {
  const waitForRatio = ratio =>
    waitUntil(
      `${ratio} of the claims have started`,
      () => progress.claimCount >= ratio * CLAIM_COUNT,
      TIMEOUT_MS,
    );

  await waitForRatio(0.2);
  const { timeoutCount } = progress;
  backend.gateway.updateSettings({ availability: 'unresponsive' });
  await waitUntil(
    'every nurse has had a timeout',
    () => progress.timeoutCount >= timeoutCount + NURSE_COUNT,
  );
  await flushRedisNamespace(backend.name);
  backend.gateway.updateSettings({ availability: 'up' });

  await waitForRatio(0.6);
  await backend.server.stop('SIGKILL');
  return backend.startInstance(backend.server.port);
}

const queryNumber = async statement =>
  Number(await runSql(backend.databaseUrl, statement));

async function payEveryClaim(instanceToKill) {
  const { gateway } = backend;
  const invoiceIds = Object.keys(gateway.state.keysByInvoiceId);
  for (let start = 0; start < invoiceIds.length; start += CLAIMS_PER_TRANSFER) {
    gateway.payClaims({
      invoiceIds: invoiceIds.slice(start, start + CLAIMS_PER_TRANSFER),
    });
  }
  const transfers = [...gateway.state.events];
  gateway.state.events.push(...transfers);

  await waitUntil(
    'ingestion has started',
    async () => (await queryNumber('SELECT count(*) FROM remittances')) > 0,
  );
  await instanceToKill.stop('SIGKILL');
  await waitUntil(
    'every event is ingested',
    async () =>
      (await queryNumber('SELECT value FROM gateway_cursor')) ===
      gateway.state.events.length,
    TIMEOUT_MS,
  );
  return transfers.reduce(
    (sum, { remittance }) => sum + remittance.amountCents,
    0,
  );
}

test(
  `${CLAIM_COUNT} claims reach the gateway once and are paid to the cent, despite timeouts, a Redis flush and killed servers`,
  async () => {
    backend.gateway.updateSettings({ acknowledgeAfterMs: Infinity });
    const serverUrls = [backend.url, (await backend.startInstance()).url];
    const nurses = await Promise.all(
      Array.from({ length: NURSE_COUNT }, () => signUpNurse(backend.url)),
    );
    const progress = { claimCount: 0, timeoutCount: 0 };

    const [restartedInstance] = await Promise.all([
      injectFaults(progress),
      ...nurses.map(nurse =>
        billClaims(createBalancedClient(nurse, serverUrls), progress),
      ),
    ]);
    await waitUntil(
      'every submission has a reply',
      async () =>
        (await queryNumber(
          'SELECT count(*) FROM submissions WHERE reply IS NULL',
        )) === 0,
      TIMEOUT_MS,
    );
    const remittedCents = await payEveryClaim(restartedInstance);

    expect(Object.keys(backend.gateway.state.claims)).toHaveLength(CLAIM_COUNT);
    expect(
      await queryNumber(
        "SELECT count(*) FROM invoices WHERE status = 'paid' AND paid_cents = total_cents",
      ),
    ).toBe(CLAIM_COUNT);
    expect(
      await queryNumber(
        'SELECT sum(highest) FROM (SELECT max(number) AS highest FROM invoices GROUP BY nurse_id) numbers',
      ),
    ).toBe(CLAIM_COUNT);
    expect(await queryNumber('SELECT sum(amount_cents) FROM payments')).toBe(
      remittedCents,
    );
  },
  TIMEOUT_MS,
);
