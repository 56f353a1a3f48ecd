import { setFakeTime } from '../../../../dev/fakes/createFakeClock';
import { createNetworkError } from '../../../../dev/fakes/createFakeTransport';
import { createNodePhone } from '../../../../dev/node/createNodePhone';
import type { TestNurse } from '../../../../dev/node/signUpNurse';
import type { HeadlessApp } from '../../../../dev/node/startHeadlessApp';
import { isNetworkFailure } from '../../../../src/api/apiErrors';
import { RecordNotFoundError } from '../../../../src/database/readRecords';
import { UserFacingError } from '../../../../src/localization/Message';
import { createRuntime } from '../../../../src/runtime/createRuntime';
import { signIn } from '../../../../src/runtime/session';
import { loadSyncCursor } from '../../../../src/sync/syncCursor';
import { listPhoneRecords } from '../snapshots';
import { PHONE_COUNT } from './generateSteps';
import { addPatient, OPERATIONS } from './operations';

/** The phone reports no network while its transport works, so it syncs only when a step says so. */
async function startSteppedApp(
  nurse: TestNurse,
  shareSession,
): Promise<HeadlessApp> {
  const { device, services } = createNodePhone(nurse.serverUrl);
  services.network = { ...services.network, isOnline: () => false };
  setFakeTime(device, '2027-01-08T09:00');
  const runtime = await createRuntime(services);
  services.transport.interceptRequests(shareSession);
  await signIn(runtime, nurse);
  services.transport.interceptRequests(null);
  return { device, services, runtime };
}

async function readValidations(app: HeadlessApp) {
  const visits = await listPhoneRecords(app, 'visit');
  return new Map(
    visits
      .filter(visit => visit.status === 'validated')
      .map(visit => [visit.id, visit.validatedAt]),
  );
}

/** Ids are random, so targets are ordered by their content for a seed to repeat. */
const getSortKey = record =>
  [
    record.lastName,
    record.slotAt,
    record.careDate,
    record.status,
    record.durationDays,
  ].join();

/** One nurse's phones, running real actions over a faulty network. */
export class Simulation {
  apps: HeadlessApp[] = [];
  /** For each visit, the validations that the nurse has not undone or deleted. */
  private standingValidations = new Map<string, Set<string>>();
  private delayedRequests: (() => Promise<unknown>)[] = [];

  async start(nurse: TestNurse) {
    // Hashing the password once per phone would be a large part of a run.
    let signInResponse;
    const shareSession = (_, forwardRequest) =>
      (signInResponse ??= forwardRequest()).then(response => ({ ...response }));
    for (let index = 0; index < PHONE_COUNT; index += 1) {
      this.apps.push(await startSteppedApp(nurse, shareSession));
    }
    await this.apps[0].runtime.runAction(addPatient, 0);
    await this.apps[0].runtime.runAction(addPatient, 1);
    await this.synchronizeAll();
  }

  async stop() {
    await Promise.all(this.apps.map(app => app.runtime.close()));
    await Promise.all(
      this.apps.map(app => app.services.databaseStorage.deleteDatabase()),
    );
  }

  async runStep({ type, phoneIndex, action, fault }) {
    const app = this.apps[phoneIndex];
    if (type === 'act') {
      await this.runAction(action);
    } else if (type === 'sync') {
      await this.synchronizeWithFault(app, fault, action);
    } else {
      await app.runtime.close();
      app.runtime = await createRuntime(app.services);
    }
  }

  /** Syncs without faults until a whole round changes nothing on any phone. */
  async settle() {
    await this.deliverDelayedRequests();
    let cursors;
    do {
      cursors = await this.synchronizeAll();
    } while (new Set(cursors).size > 1);
  }

  listValidatedVisitIds() {
    return [...this.standingValidations]
      .filter(([, validations]) => validations.size > 0)
      .map(([visitId]) => visitId);
  }

  private async synchronizeAll() {
    const cursors = [await loadSyncCursor(this.apps[0].runtime)];
    for (const { runtime } of this.apps) {
      await runtime.sync.synchronize();
      cursors.push(await loadSyncCursor(runtime));
    }
    return cursors;
  }

  private async runAction({ phoneIndex, operation, choice }) {
    const app = this.apps[phoneIndex];
    const { targets, run } = OPERATIONS[operation];
    const candidates = (await listPhoneRecords(app, targets.entity))
      .filter(targets.filter)
      .sort((first, second) =>
        getSortKey(first).localeCompare(getSortKey(second)),
      );
    if (candidates.length === 0) {
      return;
    }
    const validationsBefore = await readValidations(app);
    try {
      await app.runtime.runAction(
        run,
        candidates[choice % candidates.length],
        choice,
        candidates,
      );
    } catch (error) {
      // The app may refuse an action, which then changes nothing.
      if (!(
        error instanceof UserFacingError || error instanceof RecordNotFoundError
      )) {
        throw error;
      }
    }
    this.trackValidations(validationsBefore, await readValidations(app));
  }

  private trackValidations(before, after) {
    for (const [visitId, validatedAt] of after) {
      if (!before.has(visitId)) {
        const validations = this.standingValidations.get(visitId) ?? new Set();
        this.standingValidations.set(visitId, validations.add(validatedAt));
      }
    }
    for (const [visitId, validatedAt] of before) {
      const validations = this.standingValidations.get(visitId);
      // A validatedAt that no phone wrote stands for several merged validations.
      if (!after.has(visitId) && !validations.delete(validatedAt)) {
        validations.clear();
      }
    }
  }

  private async deliverDelayedRequests() {
    for (const forwardRequest of this.delayedRequests.splice(0)) {
      await forwardRequest();
    }
  }

  /** The fault strikes the first request of the cycle. */
  private async synchronizeWithFault(app: HeadlessApp, fault, action) {
    const { transport } = app.services;
    transport.interceptRequests(async (request, forwardRequest) => {
      transport.interceptRequests(null);
      if (fault === 'delayRequest') {
        // The request outlives the app, as it does in a congested network.
        request.signal = undefined;
        this.delayedRequests.push(forwardRequest);
      }
      if (fault === 'dropReply' || fault === 'repeatRequest') {
        await forwardRequest();
      }
      if (['dropRequest', 'dropReply', 'delayRequest'].includes(fault)) {
        throw createNetworkError(request);
      }
      const response = await forwardRequest();
      if (fault === 'delayReply') {
        await this.runAction(action);
        await this.deliverDelayedRequests();
      }
      return response;
    });
    await app.runtime.sync.synchronize().catch(error => {
      if (!isNetworkFailure(error)) {
        throw error;
      }
    });
  }
}
