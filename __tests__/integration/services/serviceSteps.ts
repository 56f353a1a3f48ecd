import { waitFor } from '@testing-library/react-native';
import { setServiceActive } from '../../../src/actions/optionalServices/setServiceActive';
import { showScreens } from '../harness/apps';
import { tapButton, tapTab } from '../harness/gestures';
import { openNewPractice } from '../round/arrangeRound';

export async function openPracticeWithService(backend, service, options = {}) {
  const practice = await openNewPractice(backend, options);
  await practice.app.runtime.runAction(setServiceActive, service, true);
  return practice;
}

export async function showService(app, name) {
  await showScreens(app);
  await tapTab(/^More/);
  await tapButton(name);
}

export async function waitForSharedFile({ device }) {
  await waitFor(() => expect(device.getState().sharedFiles.length).toBe(1));
  return device.getState().sharedFiles[0];
}
