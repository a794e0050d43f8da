import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Presses a control, and waits for the validation, the request and the navigation that follow. */
export async function pressControl(name, role = 'button') {
  // A confirmation sheet repeats the name of the button that opened it, and renders after it.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
  await advanceTime();
}

export async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();
}
