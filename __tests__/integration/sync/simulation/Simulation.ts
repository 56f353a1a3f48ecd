import { setFakeTime } from '../../../../dev/fakes/createFakeClock';
import { createNodePhone } from '../../../../dev/node/createNodePhone';
import type { TestNurse } from '../../../../dev/node/signUpNurse';
import type { HeadlessApp } from '../../../../dev/node/startHeadlessApp';
import { RecordNotFoundError } from '../../../../src/database/readRecords';
import { UserFacingError } from '../../../../src/localization/Message';
import { createRuntime } from '../../../../src/runtime/createRuntime';
import { signIn } from '../../../../src/runtime/session';
import { loadSyncCursor } from '../../../../src/sync/syncCursor';
import { interruptSync } from '../practice';
import { listPhoneRecords } from '../snapshots';
import { FaultyNetwork } from './FaultyNetwork';
import { PHONE_COUNT } from './generateSteps';
import { addPatient, OPERATIONS } from './operations';
import { ValidationTracker } from './ValidationTracker';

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

/** The app may refuse an action, which then changes nothing. */
function ignoreRefusal(error: unknown) {
  if (!(
    error instanceof UserFacingError || error instanceof RecordNotFoundError
  )) {
    throw error;
  }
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
  validationTracker = new ValidationTracker();
  private network = new FaultyNetwork();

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

  async runStep({ type, phoneIndex, action, faults, isDuringSync }) {
    const app = this.apps[phoneIndex];
    if (type === 'act') {
      await this.runAction(action);
    } else if (type === 'sync') {
      await this.network.synchronizeApp(app, faults, () =>
        this.runAction(action),
      );
    } else {
      if (isDuringSync) {
        await interruptSync(app);
      }
      await app.runtime.close();
      app.runtime = await createRuntime(app.services);
    }
  }

  /** Syncs without faults until a whole round changes nothing on any phone. */
  async settle() {
    await this.network.deliverDelayedRequests();
    let cursors;
    do {
      cursors = await this.synchronizeAll();
    } while (new Set(cursors).size > 1);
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
    const target = candidates[choice % candidates.length];
    await this.validationTracker.trackAction(app, () =>
      app.runtime
        .runAction(run, target, choice, candidates)
        .catch(ignoreRefusal),
    );
  }
}
