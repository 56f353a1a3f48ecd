import { screen } from '@testing-library/react-native';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { addPatientInCare, openNewPractice } from '../round/arrangeRound';

const backend = setUpBackend();

test('acceptance check 12: with notifications denied, a late visit sends no push and shows on Today', async () => {
  const { app } = await openNewPractice(backend, {
    deniedPermissions: ['notifications'],
  });
  await addPatientInCare(app, { times: ['09:00'] });
  const scheduleSpy = jest.spyOn(app.services.notifications, 'replaceSchedule');
  await showScreens(app);
  await screen.findByText('Odette Marchand');
  expect(screen.queryByText('Visit of 09:00 is late')).toBeNull();

  setFakeTime(app.device, '2027-01-08T09:30');

  expect(await screen.findByText('Visit of 09:00 is late')).toBeOnTheScreen();
  expect(scheduleSpy).toHaveBeenCalled();
  expect(
    scheduleSpy.mock.calls.flatMap(([notifications]) => notifications),
  ).toEqual([]);
});
