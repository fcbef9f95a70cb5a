import type {TokenOptions} from './token-contract';

export const USDT: TokenOptions = {
  id: 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t',
  symbol: 'USDT',
  name: 'Tether USD',
  decimals: 6,
  totalSupplyBaseUnits: 80_000_000_000_000_000n,
  transferEnergy: {holder: 64_285n, nonHolder: 130_285n},
  returnsFalse: true,
  hasBlacklist: true,
};

export const USDD: TokenOptions = {
  id: 'TXDk8mbtRbXeYuMNS83CfKPaYYT8XWv9Hz',
  symbol: 'USDD',
  name: 'Decentralized USD',
  decimals: 18,
};

export const JST: TokenOptions = {
  id: 'TCFLL5dx5ZJdKnWuesXxi1VPwjLVmWZZy9',
  symbol: 'JST',
  name: 'JUST GOV',
  decimals: 18,
  totalSupplyBaseUnits: 9_900_000_000n * 10n ** 18n,
};
