import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, ScrollView, View } from 'react-native';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import { arrangePatient, openPatientDetail } from '../patients/patientSteps';

const backend = setUpBackend();

beforeEach(async () => {
  jest.clearAllMocks();
  await openPatientDetail((await arrangePatient(backend)).app);
  await tapButton('Add a prescription');
  await fillField('Prescriber ID', '691234561');
});

test('an invalid submit scrolls to an error that has no text input', async () => {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_content, onSuccess) => onSuccess(0, 1000, 350, 18));

  await tapButton('Save');

  await screen.findByText('Add at least one act or treatment.');
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 846 }),
  );
});

test('an invalid submit is announced to screen readers', async () => {
  await tapButton('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1),
  );
});

test('leaving a field checks it only if something was typed', async () => {
  await fillField('Prescriber ID', '691');

  fireEvent(screen.getByLabelText('Duration in days'), 'blur');
  fireEvent(screen.getByLabelText('Prescriber ID'), 'blur');

  await screen.findByText('Enter 9 characters, or the 11 digits of the RPPS.');
  expect(screen.queryByText('Fill in this field.')).toBeNull();
});

test('a tap dismisses the error toast', async () => {
  await tapButton('Save');

  fireEvent.press(await screen.findByText('Check the fields marked in red.'));

  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});

test('a sheet asks before discarding its input without opening a second modal', async () => {
  await tapButton('Add a treatment');
  await fillField('Drug name', 'Lovenox');

  await tapButton('Close');

  await screen.findByText(/Discard your changes/);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
