import { cleanup } from '@testing-library/react-native';
import { startHeadlessApp } from '../../../dev/node/startHeadlessApp';
import type {
  HeadlessApp,
  HeadlessAppOptions,
} from '../../../dev/node/startHeadlessApp';
import type { TestNurse } from '../../../dev/node/signUpNurse';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { renderApp } from './renderApp';

/** A Friday. Tests set the phone's clock so that they pass on any date. */
export const DEFAULT_TEST_TIME = '2027-01-08T09:00';

const openApps = new Set<HeadlessApp>();

export async function closeApp(app: HeadlessApp) {
  if (openApps.delete(app)) {
    await app.runtime.close();
  }
}

afterEach(async () => {
  cleanup();
  await Promise.all([...openApps].map(closeApp));
});

/** Signs nurse in on a new phone, without screens. The app is closed after the test. */
export async function openApp(
  nurse: TestNurse,
  options: HeadlessAppOptions = {},
) {
  const app = await startHeadlessApp(nurse, {
    now: DEFAULT_TEST_TIME,
    ...options,
  });
  openApps.add(app);
  return app;
}

/** Closes the app and starts it again on the same phone, without screens. */
export async function restartApp(app: HeadlessApp) {
  await closeApp(app);
  app.runtime = await createRuntime(app.services);
  openApps.add(app);
}

/** Closes the app and starts it again on the same phone, with its screens. */
export async function showScreens(app: HeadlessApp) {
  await closeApp(app);
  renderApp(app);
}
