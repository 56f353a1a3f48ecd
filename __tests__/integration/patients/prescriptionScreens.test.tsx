import { screen, waitFor } from '@testing-library/react-native';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickDate,
  pickTime,
  tapButton,
  tapControl,
} from '../harness/gestures';
import {
  arrangePatient,
  arrangePrescription,
  openPatientDetail,
  openPrescriptionDetail,
} from './patientSteps';

const backend = setUpBackend();

async function openNewPrescription(app) {
  await openPatientDetail(app);
  await tapButton('Add a prescription');
}

test('a frequent act from a known prescriber takes five taps and no typing', async () => {
  const { app } = await arrangePrescription(backend, { startOn: '2026-12-01' });
  await openNewPrescription(app);

  await tapButton('Add an act');
  await tapControl('checkbox', /^SC injection/);
  await tapButton('7 days');
  await tapButton('Dr Vasseur');
  await tapButton('Save');

  expect(await screen.findByText('08/01/2027 to 14/01/2027')).toBeOnTheScreen();
});

test('the error for missing acts clears once an act is added', async () => {
  await openNewPrescription((await arrangePatient(backend)).app);
  await screen.findByText('New prescription');
  await tapButton('Save');
  await screen.findByText('Add at least one act or treatment.');

  await tapButton('Add an act');
  await tapControl('checkbox', /^SC injection/);

  await waitFor(() =>
    expect(screen.queryByText('Add at least one act or treatment.')).toBeNull(),
  );
});

test('the form shows the expected amount of the series', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);

  await tapButton('Edit prescription');

  expect(await screen.findByText('€47.00')).toBeOnTheScreen();
});

test('a new treatment ends with the prescription by default', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);
  await tapButton('Edit prescription');

  await tapButton('Add a treatment');
  await fillField('Drug name', 'Lovenox');
  await fillField('Dose', '4000 UI');
  await tapButton('Save treatment');
  await screen.findByText('Lovenox');
  await tapButton('Save');

  await screen.findByRole('button', { name: 'Renew' });
  expect(await screen.findByText('4000 UI Until 17/01/2027')).toBeOnTheScreen();
});

test('an act can be changed to twice a day, every three days', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);
  await tapButton('Edit prescription');

  await tapButton('One more time a day');
  await pickTime('Time 2', '19:15');
  await tapControl('radio', 'Every few days');
  await fillField('Interval in days', '3');
  await tapButton('Save');

  expect(
    await screen.findByText('Every 3 days · 09:00, 19:15'),
  ).toBeOnTheScreen();
});

test('a suspension moves the next visit after its last day', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);

  await tapButton(/Suspend care/);
  await pickDate('Last day without care', '12/01/2027');
  await tapButton('Suspend');
  await screen.findByText('Suspended');
  await tapButton('Back');

  expect(
    await screen.findByText('Wednesday 13 January at 09:00'),
  ).toBeOnTheScreen();
});

test('ending a prescription shortens its period', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);

  await tapButton(/End prescription/);
  await pickDate('Last day of care', '10/01/2027');
  await tapButton('End care');

  expect(await screen.findByText('08/01/2027 to 10/01/2027')).toBeOnTheScreen();
});

test('a renewal continues the care without a gap', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);

  await tapButton('Renew');
  await tapButton('Save');

  expect(await screen.findByText('18/01/2027 to 27/01/2027')).toBeOnTheScreen();
});

test('a photographed page opens full screen', async () => {
  await openPrescriptionDetail((await arrangePrescription(backend)).app);
  await tapButton('Take a photo');
  await tapButton('Add a page');

  await tapButton('View page 2');

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Photo of the prescription'),
  ).toBeOnTheScreen();
});

test('a denied camera is explained', async () => {
  const { app } = await arrangePrescription(backend);
  app.device.setState({ deniedPermissions: ['camera'] });
  await openPrescriptionDetail(app);

  await tapButton('Take a photo');

  expect(
    await screen.findByText(/not allowed to use the camera/),
  ).toBeOnTheScreen();
});
