import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/find-chromium';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

const port = Number(process.env.PREVIEW_PORT ?? 5183);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${port}`,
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
  webServer: {
    // One development bundle loads several times faster than Vite's separate
    // modules, and keeps React's warnings. A production build is at /production/.
    command: [
      `vite build ${VITE_OPTIONS} --mode development --minify false`,
      `NODE_ENV=production vite build ${VITE_OPTIONS} --base /production/ --outDir ../dist/preview/production`,
      `vite preview ${VITE_OPTIONS} --host 127.0.0.1 --port ${port} --strictPort`,
    ].join(' && '),
    env: {NODE_ENV: 'development'},
    timeout: 180_000,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
