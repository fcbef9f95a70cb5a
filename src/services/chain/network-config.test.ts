import {MAINNET_CONFIG, getApiKey} from './network-config';

test.each([
  ['https://api.trongrid.io/wallet/getaccount', 'release-key'],
  ['https://nile.trongrid.io/v1/trc20/info', 'release-key'],
  ['https://node.example/wallet/getaccount', undefined],
  ['https://api.trongrid.io.node.example/wallet/getaccount', undefined],
  ['https://node.example/api.trongrid.io/wallet/getaccount', undefined],
])('the release key for %s is %s', (url, expected) => {
  expect(getApiKey(MAINNET_CONFIG, url, 'release-key')).toBe(expected);
});

test("the user's key replaces the release key", () => {
  const config = {...MAINNET_CONFIG, apiKey: 'user-key'};

  expect(
    getApiKey(
      config,
      'https://api.trongrid.io/wallet/getaccount',
      'release-key',
    ),
  ).toBe('user-key');
});
