import { screen } from '@testing-library/react-native';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapControl } from '../harness/gestures';
import { openMoreEntry } from './supportSteps';

const backend = setUpBackend();

async function openSettings() {
  const app = await openApp(await signUpNurse(backend.url));
  await openMoreEntry(app, 'Settings');
  return app;
}

test('shows the tariff version in force', async () => {
  await openSettings();

  expect(await screen.findByText('Version 2026-11-06')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const app = await openSettings();
  await tapButton(/^Language/);
  await tapControl('radio', 'Français');
  await screen.findByRole('heading', { name: 'Réglages' });

  screen.unmount();
  await showScreens(app);

  expect(await screen.findByRole('tab', { name: 'Plus' })).toBeOnTheScreen();
});

test('lists on More only the services that are switched on', async () => {
  await openSettings();

  await tapControl('switch', /Accounting/);
  await tapButton('Back');

  await screen.findByRole('button', { name: /^Accounting/ });
  expect(screen.queryByText('Teleconsultation')).toBeNull();
});
