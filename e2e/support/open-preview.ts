import type {Page} from '@playwright/test';

import type {ScenarioName} from '@dev/scenarios/scenarios';
import {TEST_PASSCODE} from '@dev/test-credentials';

export async function openPreview(page: Page, ...scenarios: string[]) {
  await page.goto(
    scenarios.length > 0 ? `./?scenario=${scenarios.join(',')}` : './',
  );
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name, exact: true}).click();
}

/** Presses the keypad's keys, for a passcode or an amount. */
export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) {
    await pressButton(page, key);
  }
}

/** Opens scenarios that include a wallet, and waits for the lock. */
export async function openLockedPreview(page: Page, ...scenarios: string[]) {
  await openPreview(page, ...scenarios);
  await page.getByText('Enter your passcode').waitFor();
}

/** Opens scenarios that include a wallet, and enters the passcode. */
export async function openUnlockedPreview(page: Page, ...scenarios: string[]) {
  await openPreview(page, ...scenarios);
  await pressKeys(page, TEST_PASSCODE);
  await page.getByRole('tab', {name: 'Home'}).waitFor();
}

/** Changes the phone or the node while the app runs. */
export function applyScenario(page: Page, scenarioName: ScenarioName) {
  return page.evaluate(
    name => window.preview.applyScenarios(name),
    scenarioName,
  );
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

/** Launches the app again. The phone and the node keep their state. */
export function restartApp(page: Page) {
  return page.evaluate(() => window.preview.restartApp());
}
