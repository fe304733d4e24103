import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/App";
import { createFakeServices } from "../fakes/createFakeServices";

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(options = {}, services = createFakeServices(options)) {
  render(<App services={services} />);
  await advanceTime(50);
  return services;
}

export async function pressById(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime(50);
}

export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(300);
}

export async function pressButtons(...names) {
  for (const name of names) await pressByRole("button", name);
}

export async function performAccessibilityAction(element, actionName) {
  act(() => element.props.onAccessibilityAction({ nativeEvent: { actionName } }));
  await advanceTime(300);
}

export function readStoredSlice(services, sliceKey) {
  return JSON.parse(services.storage.values.get(`nibble:${sliceKey}`));
}
