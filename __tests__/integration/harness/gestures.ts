import { fireEvent, screen } from '@testing-library/react-native';
import { PICKER_PATTERNS } from '../../../dev/fakes/fakeViews';

/** Waits for an enabled control with this accessible name, then taps it. */
export async function tapControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const tapButton = (name: string | RegExp) => tapControl('button', name);
export const tapTab = (name: string | RegExp) => tapControl('tab', name);

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pickValue(
  label: string | RegExp,
  pattern: string,
  text: string,
) {
  await tapButton(label);
  await fillField(pattern, text);
  await tapButton('Confirm');
}

/** text is dd/MM/yyyy. */
export const pickDate = (label: string | RegExp, text: string) =>
  pickValue(label, PICKER_PATTERNS.date, text);

/** text is HH:mm. */
export const pickTime = (label: string | RegExp, text: string) =>
  pickValue(label, PICKER_PATTERNS.time, text);
