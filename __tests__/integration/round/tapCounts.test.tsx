import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapControl } from '../harness/gestures';
import { addPatientInCare, openNewPractice } from './arrangeRound';

const backend = setUpBackend();

afterEach(() => jest.restoreAllMocks());

async function showOfflineRound() {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, {
    usualTravel: { zone: 'plain', roundTripKm: 10 },
  });
  app.device.setState({ isOnline: false });
  await showScreens(app);
  return jest.spyOn(fireEvent, 'press');
}

function waitForQueuedClaim() {
  return waitFor(() =>
    expect(
      screen.getByRole('tab', { name: 'Claims' }),
    ).toHaveAccessibilityValue({ text: '1' }),
  );
}

test('queues a routine claim in 2 taps from Today', async () => {
  const tapSpy = await showOfflineRound();

  await tapButton('Done as planned');
  await tapButton('Send');

  await waitForQueuedClaim();
  expect(tapSpy.mock.calls.length).toBe(2);
});

test('queues a Quick bill with a new prescription in 7 taps, and 1 for the camera', async () => {
  const tapSpy = await showOfflineRound();

  await tapButton('Quick bill');
  await tapControl('radio', /Odette Marchand/);
  await tapControl('checkbox', /Venous blood draw/);
  await tapButton('Next');
  await tapButton('Take a photo');
  await tapButton('Dr Vasseur');
  await tapButton('Validate care');
  await tapButton('Send');

  await waitForQueuedClaim();
  expect(tapSpy.mock.calls.length).toBe(8);
});
