import { fireEvent, screen } from '@testing-library/react-native';
import { addLocalMinutes, getTimePart } from '../../../src/domain/dates';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  addPatientInCare,
  openNewPractice,
  waitForSubmissions,
} from './arrangeRound';

const backend = setUpBackend();
const VISIT_COUNT = 35;
const TEST_TIMEOUT_MS = 300_000;

test(
  'a 35-visit day done offline sends each claim once',
  async () => {
    const { app, nurse } = await openNewPractice(backend, {
      now: '2027-01-08T19:00',
    });
    app.device.setState({ isOnline: false });
    for (let index = 0; index < VISIT_COUNT; index += 1) {
      await addPatientInCare(app, {
        lastName: `Patient ${index}`,
        times: [getTimePart(addLocalMinutes('2027-01-08T08:00', index * 15))],
        prescription: { durationDays: 1 },
      });
    }
    await showScreens(app);

    for (let doneCount = 1; doneCount <= VISIT_COUNT; doneCount += 1) {
      fireEvent.press((await screen.findAllByText('Done as planned'))[0]);
      fireEvent.press(await screen.findByText('Send'));
      await screen.findByText(`${doneCount} of 35 visits done`);
    }
    await screen.findByLabelText('Unsent, 35');
    expect(backend.gateway.countCalls(nurse.id)).toBe(0);
    app.device.setState({ isOnline: true });

    await waitForSubmissions(backend, nurse, 35);
    await screen.findByLabelText('Unsent, 0');
    expect(backend.gateway.countCalls(nurse.id)).toBe(35);
  },
  TEST_TIMEOUT_MS,
);
