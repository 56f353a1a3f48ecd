import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GATEWAY_TOKEN } from '../stack/settings';
import { startFakeGateway } from './startFakeGateway';

const MINUTE_MS = 60_000;
const SUBMISSION = {
  nurseId: 'nurse',
  number: 1,
  revision: 1,
  invoiceId: 'invoice',
  shares: [{ payer: 'fund', amountCents: 603 }],
};

let statePath;
let gateway;

function sendRequest(requestPath, body?) {
  return fetch(gateway.url + requestPath, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${GATEWAY_TOKEN}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': 'nurse:1:1',
    },
    body: body && JSON.stringify(body),
  });
}

async function listEventTypesAfter(minuteCount) {
  gateway.state.claims['nurse:1:1'].receivedAtMs =
    Date.now() - minuteCount * MINUTE_MS;
  const { events } = await (await sendRequest('/events?since=')).json();
  return events.map(event => event.type);
}

beforeEach(async () => {
  statePath = path.join(
    await mkdtemp(path.join(tmpdir(), 'chevet-gateway-')),
    'state.json',
  );
  gateway = await startFakeGateway({ statePath });
  await sendRequest('/submissions', SUBMISSION);
});

afterEach(async () => {
  await gateway.stop();
  await rm(path.dirname(statePath), { recursive: true });
});

test.each([
  [1, []],
  [2, ['acknowledged']],
  [5, ['acknowledged', 'remittance']],
])(
  'after %i minutes, the events are %j',
  async (minuteCount, expectedTypes) => {
    expect(await listEventTypesAfter(minuteCount)).toEqual(expectedTypes);
  },
);

test('lists nothing while events are held', async () => {
  await sendRequest('/controls/updateSettings', { holdsEvents: true });

  expect(await listEventTypesAfter(5)).toEqual([]);
});

test('does not pay a claim that a control has answered', async () => {
  await sendRequest('/controls/acknowledgeClaims', {
    invoiceIds: ['invoice'],
    payer: 'fund',
  });

  expect(await listEventTypesAfter(5)).toEqual(['acknowledged']);
});

test('refuses other content under a key, also after a restart', async () => {
  await gateway.stop();
  gateway = await startFakeGateway({ statePath });

  const response = await sendRequest('/submissions', {
    ...SUBMISSION,
    invoiceId: 'other',
  });

  expect(response.status).toBe(422);
});
