import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/find-chromium';
import {
  DEVELOPMENT_SERVER,
  PRODUCTION_SERVER,
} from './e2e/support/preview-servers';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: DEVELOPMENT_SERVER.url,
    viewport: {width: 390, height: 844},
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {name: 'journeys', testDir: 'e2e/journeys'},
    {name: 'screens', testDir: 'e2e/screens', timeout: 300_000},
  ],
  webServer: [DEVELOPMENT_SERVER, PRODUCTION_SERVER],
});
