import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapTab } from '../harness/gestures';

const backend = setUpBackend();

test('acceptance check 10: reporting a faulty reader shows an exchange ticket due 24 hours later', async () => {
  const nurse = await signUpNurse(backend.url);
  await showScreens(await openApp(nurse));
  await tapTab('More');
  await tapButton(/^Support/);

  await tapButton('Report faulty reader');
  await tapButton('Request the exchange');

  await screen.findByText('Deadline');
  const { tickets } = (await nurse.api.get('/tickets')).data;
  expect(tickets).toMatchObject([{ type: 'reader_exchange' }]);
  const expectedDeadline = format(
    addHours(tickets[0].openedAt, 24),
    'dd/MM/yyyy HH:mm',
  );
  expect(screen.getByText(expectedDeadline)).toBeOnTheScreen();
  expect(screen.getByText('Free of charge')).toBeOnTheScreen();
});
