import { signUpNurse } from '../../../dev/node/signUpNurse';
import { getRefusalKind } from '../../../src/domain/refusalKinds';
import { setUpBackend } from '../harness/backend';
import { generateSteps } from './simulation/generateSteps';
import { Simulation } from './simulation/Simulation';
import { readPhoneSnapshot, readServerSnapshot } from './snapshots';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seeds = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

const backend = setUpBackend();
let simulation: Simulation;

afterEach(() => simulation.stop());

async function expectConverged(server) {
  for (const app of simulation.apps) {
    const outbox = await app.runtime.database.reader
      .selectFrom('outbox')
      .selectAll()
      .execute();
    const isConflict = ({ refusal }) =>
      refusal !== null && getRefusalKind(JSON.parse(refusal)) === 'conflict';
    expect(outbox.filter(entry => !isConflict(entry))).toEqual([]);
    expect(await readPhoneSnapshot(app)).toEqual(server);
  }
}

function expectNoValidatedVisitLost(server) {
  for (const visitId of simulation.validationTracker.listValidatedVisitIds()) {
    expect(server.visit[visitId]?.status).toBe('validated');
  }
  for (const visit of Object.values(server.visit)) {
    expect(server.patient).toHaveProperty([visit.patientId]);
  }
}

/** Each validated visit is on exactly one invoice, the one that it names. */
function expectVisitsMatchInvoices(server) {
  const fromVisits = Object.values(server.visit)
    .filter(visit => visit.status === 'validated')
    .map(visit => `${visit.id} on ${visit.invoiceId}`);
  const fromInvoices = Object.values(server.invoice).flatMap(invoice =>
    invoice.visitIds.map(visitId => `${visitId} on ${invoice.id}`),
  );
  expect(fromInvoices.sort()).toEqual(fromVisits.sort());
}

function expectEachClaimDeliveredOnce(server, submissions) {
  const claimCount = Object.values(server.invoice).filter(
    invoice => invoice.status !== 'draft',
  ).length;
  const billedVisitIds = submissions.flatMap(({ lines }) => [
    ...new Set(lines.map(line => line.visitId)),
  ]);
  expect(billedVisitIds).toEqual([...new Set(billedVisitIds)]);
  expect(submissions.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    Array.from({ length: claimCount }, (_, index) => index + 1),
  );
}

test.each(seeds)(
  'three phones converge, lose no validated visit and bill none twice (seed %i)',
  async seed => {
    const nurse = await signUpNurse(backend.url);
    simulation = new Simulation();
    await simulation.start(nurse);

    for (const step of generateSteps(seed)) {
      await simulation.runStep(step);
    }
    await simulation.settle();

    const server = await readServerSnapshot(nurse);
    await expectConverged(server);
    expectNoValidatedVisitLost(server);
    expectVisitsMatchInvoices(server);
    expectEachClaimDeliveredOnce(
      server,
      backend.gateway.listSubmissions(nurse.id),
    );
  },
);
