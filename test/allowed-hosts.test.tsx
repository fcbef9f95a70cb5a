import {screen} from '@testing-library/react-native';
import {Image, Linking} from 'react-native';

import {createOraclePriceSource} from '@app/services/prices/oracle-price-source';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {applyScenarios} from '@dev/scenarios/scenarios';

import {
  advanceTime,
  pressButton,
  renderUnlockedApp,
  selectOption,
  selectTab,
} from './support/render-app';
import {OWN_NODE, saveOwnNode} from './support/settings-steps';

afterEach(() => jest.restoreAllMocks());

/** Launches the app with the production price source, and records every route to a host. */
async function renderRecordedApp(fiatRatesUrl: string | null) {
  const environment = createFakeEnvironment();
  const {device, node, nileNode, services} = environment;
  const otherUrls: string[] = [];
  const refuseUrl = async (url: unknown): Promise<never> => {
    otherUrls.push(String(url));
    throw new TypeError('Network request failed');
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(refuseUrl);
  jest.spyOn(Linking, 'openURL').mockImplementation(refuseUrl);
  services.createPriceSource = chainClient =>
    createOraclePriceSource({
      ...services,
      chainClient,
      fetch: refuseUrl,
      fiatRatesUrl,
    });
  await applyScenarios(environment, 'funded-wallet');
  await renderUnlockedApp(environment);

  async function settleScreen() {
    await advanceTime(2000);
    const imageUrls = screen
      .UNSAFE_queryAllByType(Image)
      .flatMap(({props}) => props.source?.uri ?? []);
    otherUrls.push(...imageUrls);
  }

  /** From Home, through each screen that loads data or opens a link. */
  async function visitScreens() {
    const steps = [
      () => pressButton(/^TRX/),
      () => pressButton('Back'),
      () => pressButton('Receive'),
      () => pressButton('Close'),
      () => selectTab('History'),
      () => pressButton(/1,000/),
      () => pressButton('Open in explorer'),
      () => pressButton('Close'),
      () => selectTab('Staking'),
      () => selectTab('Insights'),
      () => selectTab('Settings'),
      () => pressButton(/Currency/),
      () => selectOption(/EUR/),
      () => pressButton('About'),
      () => pressButton('Back'),
      () => pressButton(/^Wallets/),
      () => pressButton(/Find active/),
      () => pressButton('Done'),
      () => pressButton('Close'),
      () => selectTab('Home'),
    ];
    for (const step of steps) {
      await step();
      await settleScreen();
    }
  }

  const getContactedOrigins = () =>
    new Set([
      ...[...node.requestLog, ...nileNode.requestLog].map(({origin}) => origin),
      ...[...device.openedUrls, ...otherUrls].map(url => new URL(url).origin),
    ]);
  return {node, visitScreens, getContactedOrigins};
}

test('by default the app contacts only TronGrid and the explorer', async () => {
  const {visitScreens, getContactedOrigins} = await renderRecordedApp(null);
  await visitScreens();
  expect(getContactedOrigins()).toEqual(
    new Set(['https://api.trongrid.io', 'https://tronscan.org']),
  );
});

test('with an own node and a rates URL it contacts only those and the explorer', async () => {
  const {node, visitScreens, getContactedOrigins} = await renderRecordedApp(
    'https://rates.example/latest.json',
  );
  await saveOwnNode();
  node.clearRequestLog();
  await visitScreens();
  expect(getContactedOrigins()).toEqual(
    new Set([
      OWN_NODE.nodeUrl,
      OWN_NODE.indexUrl,
      'https://rates.example',
      'https://tronscan.org',
    ]),
  );
});
