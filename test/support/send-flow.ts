import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {type ScenarioName, applyScenarios} from '@dev/scenarios/scenarios';

import {advanceTime, pressButton, renderUnlockedApp} from './render-app';

export async function renderScenarios(...names: ScenarioName[]) {
  const environment = createFakeEnvironment();
  await applyScenarios(environment, ...names);
  return renderUnlockedApp(environment);
}

/** From Home to the recipient screen. */
export async function startSend(symbol: string) {
  await pressButton('Send');
  await pressButton(new RegExp(`^${symbol}`));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** From Home to the amount screen. */
export async function startPayment(symbol: string, recipientText: string) {
  await startSend(symbol);
  await fillField('Recipient', recipientText);
  await pressButton('Continue');
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}
