import type { LocalDateTime } from '../../src/domain/dates';
import { createRuntime } from '../../src/runtime/createRuntime';
import type { Runtime } from '../../src/runtime/Runtime';
import { signIn } from '../../src/runtime/session';
import { setFakeTime } from '../fakes/createFakeClock';
import type { FakeDeviceState } from '../fakes/fakeDeviceState';
import { createNodePhone } from './createNodePhone';
import type { NodePhone } from './createNodePhone';
import type { TestNurse } from './signUpNurse';

/** The app's real store, actions and sync on a fake phone, without screens. */
export interface HeadlessApp extends NodePhone {
  runtime: Runtime;
}

export interface HeadlessAppOptions extends Partial<FakeDeviceState> {
  now?: LocalDateTime;
}

/** Signs nurse in on a new phone and completes the first sync. */
export async function startHeadlessApp(
  nurse: TestNurse,
  { now, ...deviceState }: HeadlessAppOptions = {},
): Promise<HeadlessApp> {
  const phone = createNodePhone(nurse.serverUrl, deviceState);
  if (now !== undefined) {
    setFakeTime(phone.device, now);
  }
  const runtime = await createRuntime(phone.services);
  await signIn(runtime, nurse);
  await runtime.sync.synchronize();
  return { ...phone, runtime };
}
