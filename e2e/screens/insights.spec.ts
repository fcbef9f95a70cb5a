import type {Page} from '@playwright/test';

import {captureScreen} from '../support/capture-screen';
import {test} from '../support/fixtures';
import {
  applyScenario,
  openUnlockedPreview,
  selectTab,
} from '../support/open-preview';

async function openInsights(page: Page, ...scenarios: string[]) {
  await openUnlockedPreview(page, ...scenarios);
  await selectTab(page, 'Insights');
}

test('both periods, and offline', async ({page}) => {
  await openInsights(page, 'demo');
  await page.getByText('Top counterparties').waitFor();
  await captureScreen(page, 'insights-week');

  await page.getByRole('radio', {name: '24 hours'}).click();
  await applyScenario(page, 'offline');
  await captureScreen(page, 'insights-day-offline');

  await page.getByText(/^Valued at/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-rankings');
});

test('incomplete', async ({page}) => {
  await openInsights(page, 'long-history', 'slow');
  await page.getByText('Top counterparties').waitFor();
  await captureScreen(page, 'insights-incomplete');
});

test('hard content', async ({page}) => {
  await openInsights(page, 'hard-content');
  await page.getByText('Top counterparties').waitFor();
  await captureScreen(page, 'insights-hard-content');
});

test('empty', async ({page}) => {
  await openInsights(page, 'empty-wallet');
  await page.getByText('No transfers in this period').waitFor();
  await captureScreen(page, 'insights-empty');
});

test('skeleton', async ({page}) => {
  await openInsights(page, 'demo', 'stalled');
  await captureScreen(page, 'insights-skeleton');
});

test('error', async ({page}) => {
  await openInsights(page, 'demo', 'unreachable');
  await page.getByText('Couldn’t load your insights').waitFor();
  await captureScreen(page, 'insights-error');
});
