import { screen } from '@testing-library/react-native';
import { listRecentVitalSigns } from '../../../src/database/repositories/vitalSigns';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  openNewPractice,
} from '../round/arrangeRound';

const backend = setUpBackend();

test('acceptance check 9: dictating "pouls 72" fills the pulse field with source voice', async () => {
  const { nurse, app } = await openNewPractice(backend, {
    dictatedText: 'pouls 72',
  });
  const patient = await addPatientInCare(app);
  await showScreens(app);
  await tapButton(/^Odette Marchand/);

  await tapButton('Dictate');

  await screen.findByText('Dictated');
  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('72');
  await killScreens(app);
  await app.runtime.sync.synchronize();
  const { runtime } = await openApp(nurse);
  expect(
    await listRecentVitalSigns(runtime.database.reader, patient.id, 10),
  ).toMatchObject([{ type: 'pulse', value: 72, source: 'voice' }]);
});
