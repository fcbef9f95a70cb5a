import {getExplorerTransactionUrl} from './network';

test.each([
  ['mainnet', 'https://tronscan.org/#/transaction/ab'],
  ['nile', 'https://nile.tronscan.org/#/transaction/ab'],
  ['0'.repeat(64), null],
])('the explorer URL on %s is %s', (networkId, expected) => {
  expect(getExplorerTransactionUrl(networkId, 'ab')).toBe(expected);
});
