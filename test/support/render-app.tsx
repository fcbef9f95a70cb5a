import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '@app/app';
import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {type ScenarioName, applyScenarios} from '@dev/scenarios/scenarios';
import {TEST_PASSCODE} from '@dev/test-credentials';

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

const FRAME_MS = 17;
const LIST_FRAME_COUNT = 12;

/** A `List` mounts its first rows over several frames. Call this before asserting that a row is absent. */
export async function waitForListRows() {
  for (let frame = 0; frame < LIST_FRAME_COUNT; frame++) {
    await advanceTime(FRAME_MS);
  }
}

/** Launches the app. Pass the same environment again, after `screen.unmount()`, to restart it. */
export async function renderApp(
  environment: FakeEnvironment = createFakeEnvironment(),
) {
  render(<App services={environment.services} />);
  await advanceTime();
  return environment;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await advanceTime();
}

export async function selectTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', {name}));
  await advanceTime();
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', {name}));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

/** Presses the keypad's keys, for a passcode or an amount. */
export async function pressKeys(keys: string) {
  for (const key of keys) {
    fireEvent.press(await screen.findByLabelText(key));
  }
  await advanceTime();
}

/** Launches the app on an environment that has a wallet, and enters the passcode. */
export async function renderUnlockedApp(environment: FakeEnvironment) {
  await renderApp(environment);
  await pressKeys(TEST_PASSCODE);
  await screen.findByRole('tab', {name: 'Home'});
  return environment;
}

/** Launches and unlocks the app on a new environment. The scenarios must add a wallet. */
export async function renderScenarios(...names: ScenarioName[]) {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, ...names);
  return renderUnlockedApp(environment);
}
