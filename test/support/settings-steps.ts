import {TEST_PASSCODE} from '@dev/test-credentials';

import {
  fillField,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from './render-app';

export const OWN_NODE = {
  nodeUrl: 'https://node.example',
  indexUrl: 'https://index.example',
  apiKey: 'example-api-key',
};

export async function openNetworkSettings() {
  await selectTab('Settings');
  await pressButton(/^Network/);
}

async function returnToHome() {
  await pressButton('Back');
  await selectTab('Home');
}

/** From any tab to Home. */
export async function switchNetwork(name: RegExp) {
  await openNetworkSettings();
  await selectOption(name);
  await pressKeys(TEST_PASSCODE);
  await returnToHome();
}

/** From any tab to the result of the connection test. */
export async function testOwnNode({nodeUrl, indexUrl, apiKey} = OWN_NODE) {
  await openNetworkSettings();
  await pressButton('Use your own node');
  await fillField('Node URL', nodeUrl);
  await fillField('Index URL', indexUrl);
  await fillField('API key (optional)', apiKey);
  await pressButton('Test connection');
}

/** From any tab to Home. */
export async function saveOwnNode() {
  await testOwnNode();
  await pressButton('Save and use');
  await pressKeys(TEST_PASSCODE);
  await returnToHome();
}
