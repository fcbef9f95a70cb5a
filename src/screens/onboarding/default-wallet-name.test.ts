import {getDefaultWalletName} from './default-wallet-name';

test.each([
  [[], 'Main wallet'],
  [['Main wallet'], 'Wallet 2'],
  [['Wallet 3', 'Wallet 4'], 'Wallet 5'],
])('the default name after %j is %s', (existingNames, expectedName) => {
  expect(getDefaultWalletName(existingNames)).toBe(expectedName);
});
