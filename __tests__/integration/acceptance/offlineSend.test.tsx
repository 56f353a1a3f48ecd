import { screen } from '@testing-library/react-native';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton } from '../harness/gestures';
import { addPatientInCare, openNewPractice } from '../round/arrangeRound';

const backend = setUpBackend();

test('acceptance check 6: a bill sent offline is Queued, then Sent with one gateway call', async () => {
  const { app, nurse } = await openNewPractice(backend);
  await addPatientInCare(app);
  app.device.setState({ isOnline: false });
  await showScreens(app);

  await tapButton('Done as planned');
  await tapButton('Send');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(backend.gateway.countCalls(nurse.id)).toBe(0);

  app.device.setState({ isOnline: true });
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(backend.gateway.countCalls(nurse.id)).toBe(1);
});
