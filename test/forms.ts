import { fireEvent, screen } from 'expo-router/testing-library';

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

/** The JSON bodies that `api` received at `route`, such as "POST /suggestions". */
export function readRequestBodies(api, route) {
  return Promise.all(findRequests(api, route).map((request) => request.clone().json()));
}

export function findRequests(api, route) {
  return api.requests.filter(({ method, url }) => `${method} ${new URL(url).pathname}` === route);
}
