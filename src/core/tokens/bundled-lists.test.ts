import {TronWeb} from 'tronweb';

import {MAINNET_ID, NILE_ID} from '@app/core/chain/network';
import {
  PRICED_SYMBOLS,
  findPricedToken,
  getPriceFeeds,
} from '@app/core/prices/price-feeds';
import blocklist from '@assets/tokens/spam-blocklist.json';

import {TRX} from './token';
import {findUsdt, getVerifiedTokens} from './verified-tokens';

test('every address passes Base58Check', () => {
  const addresses = [
    ...[MAINNET_ID, NILE_ID].flatMap(networkId =>
      getVerifiedTokens(networkId).flatMap(({id}) => (id === 'TRX' ? [] : id)),
    ),
    ...PRICED_SYMBOLS.flatMap(getPriceFeeds).map(({address}) => address),
    ...blocklist.contracts.map(({address}) => address),
  ];

  expect(addresses.filter(address => !TronWeb.isAddress(address))).toEqual([]);
});

test('every priced symbol belongs to exactly one verified token', () => {
  const symbols = getVerifiedTokens(MAINNET_ID)
    .map(({symbol}) => symbol)
    .filter(symbol => PRICED_SYMBOLS.includes(symbol));

  expect(symbols.sort()).toEqual([...PRICED_SYMBOLS].sort());
});

test('an unknown network has no USDT', () => {
  expect(findUsdt('00ff')).toBeUndefined();
});

test('TRX has no price on a test network', () => {
  expect(findPricedToken(NILE_ID, TRX.id)).toBeUndefined();
});
